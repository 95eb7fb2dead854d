import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { TextColor } from '../theme/tones';
import Icon from './Icon';
import SplitRow from './SplitRow';
import Typography, { type TypographyVariant } from './Typography';

interface ValueRowProps {
  label: string;
  labelIcon?: LucideIcon;
  value?: string;
  caption?: string;
  badge?: ReactNode;
  valueColor?: TextColor;
  valueVariant?: TypographyVariant;
}

/** A compact, read-only table row that screen readers announce as one item. */
export default function ValueRow({
  label,
  labelIcon,
  value,
  caption,
  badge,
  valueColor,
  valueVariant,
}: ValueRowProps): ReactElement {
  const labelText = (
    <Typography color="strong" className="shrink">
      {label}
    </Typography>
  );
  return (
    <SplitRow
      accessible
      testID={`row:${label}`}
      className="min-h-14 py-3"
      value={value}
      valueColor={valueColor}
      valueVariant={valueVariant}
      detail={badge}
    >
      {labelIcon ? (
        <View className="flex-row items-center gap-1">
          {labelText}
          <Icon icon={labelIcon} color="brand" size={20} />
        </View>
      ) : (
        labelText
      )}
      {caption ? <Typography variant="caption">{caption}</Typography> : null}
    </SplitRow>
  );
}
