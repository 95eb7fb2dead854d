import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import ProgressBar from './charts/ProgressBar';
import Typography from './Typography';

interface ProgressSummaryProps extends PropsWithChildren {
  label: string;
  fraction: number;
}

/** A progress bar under its figure. `children` are shown at the end of the label's row. */
export default function ProgressSummary({
  label,
  fraction,
  children,
}: ProgressSummaryProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-2">
        <Typography variant="emphasis" aria-live="polite" className="shrink">
          {label}
        </Typography>
        {children}
      </View>
      <ProgressBar fraction={fraction} />
    </View>
  );
}
