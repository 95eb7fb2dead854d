import type { ReactElement } from 'react';
import { View } from 'react-native';
import Section from '../../components/Section';

interface ReportHeadingProps {
  title: string;
  caption?: string;
}

export default function ReportHeading(
  sectionProps: ReportHeadingProps,
): ReactElement {
  return (
    <View className="pt-7">
      <Section {...sectionProps} />
    </View>
  );
}
