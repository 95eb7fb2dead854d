import type { ReactElement } from 'react';
import { readChecklistReport } from '../../domain/reports/checklistReport';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import ChecklistWeekGrid from './ChecklistWeekGrid';
import ReportList, { type ReportProps } from './ReportList';

export default function ChecklistReportList({
  header,
  range,
  today,
}: ReportProps): ReactElement {
  const weeks = useLiveQuery(readChecklistReport, range, today);
  return (
    <ReportList
      header={header}
      rows={weeks?.map(week => (
        <ChecklistWeekGrid key={week.week.from} {...week} />
      ))}
      empty={{
        title: 'No tasks in this period',
        message: 'Each task is shown here by day, with the time it was ticked.',
        actionLabel: 'Go to the checklist',
        route: 'Checklist',
      }}
    />
  );
}
