import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import DayField from '../../components/fields/DayField';
import FieldRow from '../../components/fields/FieldRow';
import SearchSelectField from '../../components/fields/SearchSelectField';
import { REVERSED_RANGE_MESSAGE } from '../../domain/days';
import { sortByName } from '../../domain/names';
import { readBakers, type LogFilter } from '../../domain/production/queries';
import { useLiveQuery } from '../../hooks/useLiveQuery';

/** Contains a space, so it cannot equal a baker's key. */
const ALL_BAKERS = 'All bakers';

interface LogFilterFieldsProps {
  filter: LogFilter;
  onChange: (filter: LogFilter | null) => void;
}

export default function LogFilterFields({
  filter,
  onChange,
}: LogFilterFieldsProps): ReactElement {
  const { from, to, bakerKey } = filter;
  const bakers = useLiveQuery(readBakers);
  const bakerOptions = useMemo(
    () => [
      { value: ALL_BAKERS, label: ALL_BAKERS },
      ...sortByName(bakers ?? []).map(({ key, name }) => ({
        value: key,
        label: name,
      })),
    ],
    [bakers],
  );
  return (
    <View className="gap-3 pt-2">
      <FieldRow>
        <DayField
          label="From"
          value={from}
          error={from && to && from > to ? REVERSED_RANGE_MESSAGE : undefined}
          onChange={day => onChange({ ...filter, from: day })}
        />
        <DayField
          label="To"
          value={to}
          onChange={day => onChange({ ...filter, to: day })}
        />
      </FieldRow>
      <SearchSelectField
        label="Baker"
        placeholder="Choose a baker"
        searchPlaceholder="Search bakers"
        emptyMessage="No baker matches."
        options={bakerOptions}
        value={bakerKey ?? ALL_BAKERS}
        onChange={key =>
          onChange({
            ...filter,
            bakerKey: key === ALL_BAKERS ? undefined : key,
          })
        }
      />
      <ActionButton
        label="Clear filters"
        variant="text"
        onPress={() => onChange(null)}
      />
    </View>
  );
}
