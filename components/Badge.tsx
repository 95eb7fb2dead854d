import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/tones';
import Icon from './Icon';
import Typography from './Typography';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** With an icon, the badge is drawn as a larger pill. */
  icon?: LucideIcon;
}

export default function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View className="max-w-full flex-row">
      <View
        className={clsx(
          'shrink flex-row items-center gap-1.5',
          backgroundClass,
          icon ? 'rounded-2xl px-3 py-1.5' : 'rounded-badge px-2 py-1',
        )}
      >
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Typography
          variant={icon ? 'label' : 'small'}
          color={color}
          className="shrink"
        >
          {label}
        </Typography>
      </View>
    </View>
  );
}
