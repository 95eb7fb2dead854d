import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { useId, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Typography from '../Typography';
import { getFieldClasses } from './fieldClasses';

interface FieldButtonProps {
  label: string;
  text?: string;
  placeholder?: string;
  error?: string;
  icon: LucideIcon;
  /** The picker, while it is open. */
  children: ReactElement | false;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export default function FieldButton({
  label,
  text,
  placeholder,
  error,
  icon,
  onPress,
  children,
}: FieldButtonProps): ReactElement {
  const pickerId = useId();
  return (
    <>
      <Touchable
        role="combobox"
        aria-label={label}
        aria-expanded={Boolean(children)}
        aria-controls={pickerId}
        accessibilityValue={{ text: text ?? placeholder }}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className={clsx(
          'flex-row items-center gap-1 py-2 pl-3.5 pr-2.5 active:opacity-70',
          getFieldClasses(error),
        )}
      >
        <Typography color={text ? 'strong' : 'muted'} className="flex-1">
          {text ?? placeholder}
        </Typography>
        <Icon icon={icon} color="muted" size={20} />
      </Touchable>
      {children && <View id={pickerId}>{children}</View>}
    </>
  );
}
