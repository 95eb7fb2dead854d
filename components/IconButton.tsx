import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { TONES, type Tone } from '../theme/tones';
import Icon from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  /** Adds a tinted background. */
  tone?: Tone;
  disabled?: boolean;
  isRepeatable?: boolean;
}

export default function IconButton({
  label,
  icon,
  onPress,
  tone,
  disabled = false,
  isRepeatable,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      className={clsx(
        'h-12 w-12 items-center justify-center rounded-full active:opacity-60',
        tone && TONES[tone].backgroundClass,
        disabled && 'opacity-30',
      )}
    >
      <Icon icon={icon} color={tone ? TONES[tone].color : 'plain'} size={24} />
    </Touchable>
  );
}
