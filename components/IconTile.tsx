import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { truncateText } from '../domain/text';
import { TONES, type Tone } from '../theme/tones';
import Icon from './Icon';
import Typography from './Typography';

interface IconTileProps {
  /** A name is drawn as its initial. */
  icon: LucideIcon | string;
  tone?: Tone;
  isLarge?: boolean;
}

export default function IconTile({
  icon,
  tone = 'brand',
  isLarge = false,
}: IconTileProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center',
        backgroundClass,
        isLarge ? 'h-20 w-20 rounded-card' : 'h-11 w-11 rounded-field',
      )}
    >
      {typeof icon === 'string' ? (
        <Typography variant="heading" color={color} allowFontScaling={false}>
          {truncateText(icon, 1).toUpperCase()}
        </Typography>
      ) : (
        <Icon icon={icon} color={color} size={isLarge ? 36 : 22} />
      )}
    </View>
  );
}
