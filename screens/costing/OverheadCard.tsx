import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import Card from '../../components/Card';
import FieldRow from '../../components/fields/FieldRow';
import FormTextField from '../../components/form/FormTextField';
import IconButton from '../../components/IconButton';
import { toOptions } from '../../components/options';
import SegmentedControl from '../../components/SegmentedControl';
import type { EstimateForm } from '../../domain/costing/estimateForm';
import { useSettings } from '../../hooks/useServices';

const KIND_OPTIONS = toOptions({
  flat: 'Flat',
  hourly: 'Hours × rate',
  perPiece: 'Per piece',
});
const AMOUNT_LABELS = {
  flat: 'Amount',
  hourly: 'Rate per hour',
  perPiece: 'Amount per piece',
};

interface OverheadCardProps {
  index: number;
  onRemove: () => void;
}

export default function OverheadCard({
  index,
  onRemove,
}: OverheadCardProps): ReactElement {
  const { control } = useFormContext<EstimateForm>();
  const { currencySymbol } = useSettings();
  const path = `overheads.${index}` as const;
  const { field: kind } = useController({ control, name: `${path}.kind` });
  return (
    <Card label={`Overhead ${index + 1}`} className="gap-3 p-4">
      <View className="-mr-3 flex-row items-end gap-1">
        <FormTextField
          control={control}
          name={`${path}.label`}
          label="Label"
          placeholder="e.g. Labour"
          className="flex-1"
        />
        <IconButton
          label={`Remove overhead ${index + 1}`}
          icon={X}
          onPress={onRemove}
        />
      </View>
      <SegmentedControl
        label="Kind of overhead"
        options={KIND_OPTIONS}
        value={kind.value}
        onChange={kind.onChange}
      />
      <FieldRow>
        {kind.value === 'hourly' && (
          <FormTextField
            control={control}
            name={`${path}.hours`}
            label="Hours"
            isNumeric
          />
        )}
        <FormTextField
          control={control}
          name={`${path}.amount`}
          label={AMOUNT_LABELS[kind.value]}
          suffix={currencySymbol}
          isNumeric
        />
      </FieldRow>
    </Card>
  );
}
