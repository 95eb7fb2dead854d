import clsx from 'clsx';
import {
  useContext,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { KeepVisibleContext } from '../../contexts/KeepVisibleContext';
import { ScrollContext } from '../../contexts/ScrollContext';
import Typography from '../Typography';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

interface FieldFrameProps extends FieldProps, PropsWithChildren {
  /** Keeps the whole field in view while it is focused or its list is open. */
  isActive?: boolean;
}

/** The label above a control, and its error or hint below. */
export default function FieldFrame({
  label,
  hint,
  error,
  className,
  isActive = false,
  children,
}: FieldFrameProps): ReactElement {
  const frameRef = useRef<View>(null);
  const keepViewVisible = useContext(KeepVisibleContext);
  const scroll = useContext(ScrollContext);

  useEffect(() => {
    if (isActive && frameRef.current) {
      return keepViewVisible?.(frameRef.current);
    }
  }, [isActive, keepViewVisible]);

  useEffect(() => {
    const frame = frameRef.current;
    if (!error || !frame) {
      return;
    }
    scroll?.invalidFields.add(frame);
    return () => {
      scroll?.invalidFields.delete(frame);
    };
  }, [error, scroll]);

  return (
    <View
      ref={frameRef}
      collapsable={false}
      className={clsx('gap-1.5', className)}
    >
      <Typography variant="label">{label}</Typography>
      {children}
      {error ? (
        <Typography
          variant="label"
          color="danger"
          role="alert"
          aria-live="polite"
        >
          {error}
        </Typography>
      ) : null}
      {hint && !error ? (
        <Typography variant="caption">{hint}</Typography>
      ) : null}
    </View>
  );
}
