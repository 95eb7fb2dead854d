import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Card from '../../components/Card';
import DeleteButton from '../../components/DeleteButton';
import {
  EMPTY_PRODUCT_FORM,
  type EstimateForm,
} from '../../domain/costing/estimateForm';
import type { Recipe } from '../../domain/recipes/records';
import EstimateProductFields from './EstimateProductFields';

interface ProductListEditorProps {
  recipes: Recipe[];
}

export default function ProductListEditor({
  recipes,
}: ProductListEditorProps): ReactElement {
  const { control } = useFormContext<EstimateForm>();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'products',
  });
  return (
    <View className="gap-3">
      {fields.map(({ id }, index) => (
        <Card key={id} label={`Product ${index + 1}`} className="gap-3 p-4">
          <EstimateProductFields index={index} recipes={recipes} />
          {fields.length > 1 && (
            <View className="-my-2">
              <DeleteButton
                label="Remove product"
                onPress={() => remove(index)}
              />
            </View>
          )}
        </Card>
      ))}
      <ActionButton
        label="Add product"
        icon={Plus}
        variant="text"
        className="-my-2"
        onPress={() => append(EMPTY_PRODUCT_FORM, { shouldFocus: false })}
      />
    </View>
  );
}
