import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { TextColor, Tone } from '../theme/tones';
import Icon from './Icon';
import IconTile from './IconTile';
import SplitRow from './SplitRow';
import Touchable from './Touchable';
import Typography from './Typography';

interface ListRowProps extends PropsWithChildren {
  title: string;
  caption?: string;
  /** A name is drawn as its initial. */
  icon?: LucideIcon | string;
  tone?: Tone;
  /** An amount at the end of the row. */
  value?: string;
  valueColor?: TextColor;
  /** Shown under `value`. */
  badge?: ReactNode;
  /** A separate control after the pressable area. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export default function ListRow({
  title,
  caption,
  icon,
  tone,
  value,
  valueColor,
  badge,
  accessory,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const hasChevron = onPress && !value && !badge && !accessory;
  const content = (
    <View className="min-h-[72px] flex-row items-center gap-3 py-3">
      {icon !== undefined && <IconTile icon={icon} tone={tone} />}
      <SplitRow
        className="flex-1"
        value={value}
        valueColor={valueColor}
        detail={badge}
      >
        <Typography variant="emphasis">{title}</Typography>
        {caption ? <Typography variant="caption">{caption}</Typography> : null}
        {children}
      </SplitRow>
      {hasChevron && <Icon icon={ChevronRight} color="muted" size={20} />}
    </View>
  );
  const row = onPress ? (
    <Touchable role="button" onPress={onPress} className="active:opacity-60">
      {content}
    </Touchable>
  ) : (
    content
  );
  if (!accessory) {
    return row;
  }
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">{row}</View>
      {accessory}
    </View>
  );
}
