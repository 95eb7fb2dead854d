import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { toOptions } from '../../components/options';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { getPeriod, validateReportRange } from '../../domain/reports/period';
import { useToday } from '../../hooks/useToday';
import ChecklistReportList from './ChecklistReportList';
import IngredientReportList from './IngredientReportList';
import PeriodFields, { type Period } from './PeriodFields';
import ProductionReportList from './ProductionReportList';

const REPORT_OPTIONS = toOptions({
  production: 'Production',
  ingredients: 'Ingredients',
  checklist: 'Checklist',
});
const REPORT_LISTS = {
  production: ProductionReportList,
  ingredients: IngredientReportList,
  checklist: ChecklistReportList,
};

export default function ReportsScreen(): ReactElement {
  const { today } = useToday();
  const [report, setReport] = useState<keyof typeof REPORT_LISTS>('production');
  const [period, setPeriod] = useState<Period>({
    kind: 'week',
    range: getPeriod('week', today),
  });
  const ReportList = REPORT_LISTS[report];
  const range = validateReportRange(period.range);
  const header = (
    <View className="gap-3 pb-4 pt-2">
      <SegmentedControl
        label="Report"
        options={REPORT_OPTIONS}
        value={report}
        onChange={setReport}
      />
      <PeriodFields
        period={period}
        today={today}
        error={range.ok ? undefined : range.message}
        onChange={setPeriod}
      />
    </View>
  );
  return (
    <Screen title="Reports">
      {range.ok ? (
        <ReportList header={header} range={range.value} today={today} />
      ) : (
        <View className="px-5">{header}</View>
      )}
    </Screen>
  );
}
