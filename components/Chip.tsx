import clsx from 'clsx';
import type { ReactElement } from 'react';
import Touchable from './Touchable';
import Typography from './Typography';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
}

export default function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className={clsx(
        'min-h-12 min-w-14 max-w-full items-center justify-center rounded-3xl border px-4 py-2 active:opacity-70',
        isSelected ? 'border-strong bg-strong' : 'border-divider bg-card',
      )}
    >
      <Typography variant="label" color={isSelected ? 'inverse' : 'plain'}>
        {label}
      </Typography>
    </Touchable>
  );
}
