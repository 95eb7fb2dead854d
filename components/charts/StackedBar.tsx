import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { sumBy } from '../../domain/collections';
import { usePalette } from '../../hooks/usePalette';
import type { ColorName } from '../../theme/palette';

interface StackedBarProps {
  /** Each `fraction` is a share of the full width, from 0 to 1. */
  segments: { fraction: number; color: ColorName }[];
  height?: number;
}

function toPercentLength(fraction: number): string {
  return `${(Math.min(Math.max(fraction || 0, 0), 1) * 100).toFixed(2)}%`;
}

/** Hidden from screen readers: the caller shows the figures as text. */
export default function StackedBar({
  segments,
  height = 8,
}: StackedBarProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden className="overflow-hidden rounded-badge bg-well">
      <Svg width="100%" height={height}>
        {segments.map(({ fraction, color }, index) => (
          <Rect
            key={color}
            x={toPercentLength(
              sumBy(segments.slice(0, index), segment => segment.fraction),
            )}
            width={toPercentLength(fraction)}
            height={height}
            fill={palette[color]}
            stroke={segments.length > 1 ? palette.card : undefined}
          />
        ))}
      </Svg>
    </View>
  );
}
