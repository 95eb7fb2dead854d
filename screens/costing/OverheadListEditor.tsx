import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import ActionButton from '../../components/ActionButton';
import Section from '../../components/Section';
import {
  EMPTY_OVERHEAD_FORM,
  type EstimateForm,
} from '../../domain/costing/estimateForm';
import OverheadCard from './OverheadCard';

export default function OverheadListEditor(): ReactElement {
  const { control } = useFormContext<EstimateForm>();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'overheads',
  });
  return (
    <Section title="Overheads">
      {fields.map(({ id }, index) => (
        <OverheadCard key={id} index={index} onRemove={() => remove(index)} />
      ))}
      <ActionButton
        label="Add overhead"
        icon={Plus}
        variant="secondary"
        onPress={() =>
          append(EMPTY_OVERHEAD_FORM, {
            focusName: `overheads.${fields.length}.label`,
          })
        }
      />
    </Section>
  );
}
