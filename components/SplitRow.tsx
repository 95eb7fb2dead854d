import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { TextColor } from '../theme/tones';
import Typography, { type TypographyVariant } from './Typography';

interface SplitRowProps extends ViewProps {
  value?: string;
  valueColor?: TextColor;
  valueVariant?: TypographyVariant;
  /** Shown under `value`. */
  detail?: ReactNode;
}

/** Text and a trailing value. A value that is too wide wraps under the text. */
export default function SplitRow({
  value,
  valueColor,
  valueVariant = 'amount',
  detail,
  className,
  children,
  ...viewProps
}: SplitRowProps): ReactElement {
  return (
    <View
      {...viewProps}
      className={clsx(
        'flex-row flex-wrap content-center items-center justify-end gap-x-3 gap-y-1',
        className,
      )}
    >
      <View className="grow basis-[45%] gap-0.5">{children}</View>
      {value || detail ? (
        <View className="max-w-full items-end gap-px">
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
