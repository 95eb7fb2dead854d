import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Icon from './Icon';
import SplitRow from './SplitRow';
import Touchable from './Touchable';
import Typography from './Typography';

interface CheckboxRowProps extends PropsWithChildren {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  caption?: string;
  value?: string;
  isReadOnly?: boolean;
  /** For reading at arm's length. */
  isLarge?: boolean;
}

export default function CheckboxRow({
  label,
  isChecked,
  onChange,
  caption,
  value,
  isReadOnly = false,
  isLarge = false,
  children,
}: CheckboxRowProps): ReactElement {
  const color = isLarge && isChecked ? 'muted' : 'strong';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isReadOnly}
      onPress={() => onChange(!isChecked)}
      className={clsx(
        'flex-row items-center gap-3 py-3 active:opacity-60',
        isLarge ? 'min-h-[84px]' : 'min-h-[72px]',
      )}
    >
      <View
        className={clsx(
          'h-8 w-8 items-center justify-center rounded-badge border-2',
          isChecked ? 'border-success bg-success' : 'border-outline',
          isReadOnly && 'opacity-60',
        )}
      >
        {isChecked && <Icon icon={Check} color="inverse" />}
      </View>
      <SplitRow
        className="flex-1"
        value={value}
        valueColor={color}
        valueVariant={isLarge ? 'figure' : 'amount'}
      >
        <Typography
          variant={isLarge ? 'title' : 'emphasis'}
          color={color}
          className={clsx(isLarge && isChecked && 'line-through')}
        >
          {label}
        </Typography>
        {caption ? <Typography variant="caption">{caption}</Typography> : null}
        {children}
      </SplitRow>
    </Touchable>
  );
}
