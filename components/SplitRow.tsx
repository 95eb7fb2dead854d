import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { TextColor } from '../theme/tones';
import Typography, { type TypographyVariant } from './Typography';

interface SplitRowProps extends PropsWithChildren {
  value?: string;
  valueColor?: TextColor;
  valueVariant?: TypographyVariant;
  /** Shown under `value`. */
  detail?: ReactNode;
}

/** Fills a horizontal row with text and a trailing value. A value that is too wide wraps under the text. */
export default function SplitRow({
  value,
  valueColor,
  valueVariant = 'amount',
  detail,
  children,
}: SplitRowProps): ReactElement {
  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
      <View className="grow basis-[45%] gap-0.5">{children}</View>
      {value || detail ? (
        <View className="max-w-full items-end gap-0.5">
          {value ? (
            <Typography
              variant={valueVariant}
              color={valueColor}
              className="text-right"
            >
              {value}
            </Typography>
          ) : null}
          {detail}
        </View>
      ) : null}
    </View>
  );
}
