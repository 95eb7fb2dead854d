import type { ReactElement } from 'react';
import DayField from '../../components/fields/DayField';
import FieldRow from '../../components/fields/FieldRow';
import { toOptions } from '../../components/options';
import PeriodStepper from '../../components/PeriodStepper';
import SegmentedControl from '../../components/SegmentedControl';
import {
  formatDay,
  shiftDay,
  type Day,
  type DayRange,
} from '../../domain/days';
import {
  formatRange,
  getPeriod,
  type PeriodKind,
} from '../../domain/reports/period';

const KIND_OPTIONS = toOptions({
  week: 'Week',
  month: 'Month',
  custom: 'Range',
});

export interface Period {
  kind: PeriodKind | 'custom';
  range: DayRange;
}

interface PeriodFieldsProps {
  period: Period;
  today: Day;
  error: string | undefined;
  onChange: (period: Period) => void;
}

export default function PeriodFields({
  period: { kind, range },
  today,
  error,
  onChange,
}: PeriodFieldsProps): ReactElement {
  function changeKind(newKind: Period['kind']): void {
    const anchorDay = range.to < today ? range.to : today;
    onChange({
      kind: newKind,
      range: newKind === 'custom' ? range : getPeriod(newKind, anchorDay),
    });
  }

  return (
    <>
      <SegmentedControl
        label="Period"
        options={KIND_OPTIONS}
        value={kind}
        onChange={changeKind}
      />
      {kind === 'custom' ? (
        <FieldRow>
          <DayField
            label="From"
            value={range.from}
            error={error}
            onChange={from => onChange({ kind, range: { ...range, from } })}
          />
          <DayField
            label="To"
            value={range.to}
            onChange={to => onChange({ kind, range: { ...range, to } })}
          />
        </FieldRow>
      ) : (
        <PeriodStepper
          periodName={kind}
          title={
            kind === 'month'
              ? formatDay(range.from, 'month')
              : formatRange(range)
          }
          hasNext={range.to < today}
          onStep={offset =>
            onChange({
              kind,
              range: getPeriod(
                kind,
                shiftDay(offset < 0 ? range.from : range.to, offset),
              ),
            })
          }
        />
      )}
    </>
  );
}
