import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import ProgressBar from '../../components/charts/ProgressBar';
import ValueRow from '../../components/ValueRow';

interface BarRowProps extends ComponentProps<typeof ValueRow> {
  fraction: number;
}

export default function BarRow({
  fraction,
  ...rowProps
}: BarRowProps): ReactElement {
  return (
    <View className="pb-1">
      <ValueRow {...rowProps} />
      <ProgressBar fraction={fraction} color="brand" />
    </View>
  );
}
