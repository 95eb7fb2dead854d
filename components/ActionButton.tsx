import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { TextColor } from '../theme/tones';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

const VARIANTS = {
  primary: { className: 'min-h-[52px] bg-brand', color: 'inverse' },
  danger: { className: 'min-h-[52px] bg-danger', color: 'inverse' },
  secondary: { className: 'min-h-12 bg-brand-tint', color: 'brand' },
  text: { className: 'min-h-12', color: 'brand' },
  dangerText: { className: 'min-h-12', color: 'danger' },
} satisfies Record<string, { className: string; color: TextColor }>;

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  disabled?: boolean;
  className?: string;
}

export default function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  className,
}: ActionButtonProps): ReactElement {
  const style = VARIANTS[variant];
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 rounded-full px-4 py-2 active:opacity-70',
        style.className,
        disabled && 'opacity-40',
        className,
      )}
    >
      {icon && <Icon icon={icon} color={style.color} size={20} />}
      <Typography
        variant="emphasis"
        color={style.color}
        className="shrink text-center"
      >
        {label}
      </Typography>
    </Touchable>
  );
}
