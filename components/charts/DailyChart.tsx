import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { formatDay, type Day } from '../../domain/days';
import { usePalette } from '../../hooks/usePalette';
import Typography from '../Typography';

const CHART_HEIGHT = 88;
/** A day with a value of 0 keeps a thin stub, so that the axis stays visible. */
const STUB_HEIGHT = 2;
const BAR_WIDTH_FRACTION = 0.7;
const MAX_BAR_WIDTH_PERCENT = 10;

interface DailyChartProps {
  points: { day: Day; value: number }[];
  /** Drawn as a dashed line when above 0. */
  threshold?: number;
}

/** One column per day. Hidden from screen readers: the caller shows the figures as text. */
export default function DailyChart({
  points,
  threshold = 0,
}: DailyChartProps): ReactElement {
  const palette = usePalette();
  const maxValue =
    Math.max(threshold, ...points.map(point => point.value)) || 1;
  const toY = (value: number): number =>
    1 + (CHART_HEIGHT - STUB_HEIGHT - 1) * (1 - value / maxValue);
  const slotPercent = 100 / points.length;
  const barPercent = Math.min(
    slotPercent * BAR_WIDTH_FRACTION,
    MAX_BAR_WIDTH_PERCENT,
  );
  const axisDays = new Set([points[0]?.day, points.at(-1)?.day]);

  return (
    <View aria-hidden className="gap-1">
      <Svg width="100%" height={CHART_HEIGHT}>
        {points.map(({ day, value }, index) => (
          <Rect
            key={day}
            x={`${(index + 0.5) * slotPercent - barPercent / 2}%`}
            y={toY(value)}
            width={`${barPercent}%`}
            height={CHART_HEIGHT - toY(value)}
            rx={2}
            fill={value > 0 ? palette.brand : palette.divider}
          />
        ))}
        {threshold > 0 && (
          <Line
            x1="0"
            x2="100%"
            y1={toY(threshold)}
            y2={toY(threshold)}
            stroke={palette.strong}
            strokeWidth={1.5}
            strokeDasharray="5 4"
          />
        )}
      </Svg>
      <View className="flex-row justify-between">
        {[...axisDays].map(
          day =>
            day && (
              <Typography key={day} variant="small">
                {formatDay(day, 'short')}
              </Typography>
            ),
        )}
      </View>
    </View>
  );
}
