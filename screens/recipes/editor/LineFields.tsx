import { useEffect, useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import FieldRow from '../../../components/fields/FieldRow';
import SearchSelectField from '../../../components/fields/SearchSelectField';
import FormSelectField from '../../../components/form/FormSelectField';
import FormTextField from '../../../components/form/FormTextField';
import type {
  LineSource,
  RecipeForm,
} from '../../../domain/recipes/recipeForm';
import { getSmallestUnit, isSameFamily } from '../../../domain/units';
import type { LineOptions } from './lineOptions';

const SOURCE_HINTS: Record<LineSource['kind'], string | undefined> = {
  ingredient: undefined,
  recipe: 'Sub-recipe',
  freeText: 'Free text: no stock or price',
  newIngredient: 'New: joins the inventory when you save',
};

export interface LineFieldsProps {
  index: number;
  /** A line added in this visit opens its picker, then focuses its quantity. */
  isAdded: boolean;
  lineOptions: LineOptions;
}

export default function LineFields({
  index,
  isAdded,
  lineOptions,
}: LineFieldsProps): ReactElement {
  const { control, getValues, setValue, setFocus } =
    useFormContext<RecipeForm>();
  const path = `lines.${index}` as const;
  const { field, fieldState } = useController({
    control,
    name: `${path}.source`,
  });
  const source = field.value;
  const [focusRequest, setFocusRequest] = useState<{
    name: `lines.${number}.qty`;
  }>();

  // An effect, because the field can take focus only after the picker's modal has closed.
  useEffect(() => {
    if (focusRequest) {
      setFocus(focusRequest.name);
    }
  }, [focusRequest, setFocus]);

  function selectSource(value: string, query: string): void {
    const selection = lineOptions.resolveSource(value, query);
    const { qty, unit } = getValues(path);
    field.onChange(selection.source);
    // A typed quantity keeps its unit: 200 ml must not silently become 200 g.
    if (qty.trim() !== '') {
      return;
    }
    if (
      selection.unit &&
      !isSameFamily(selection.unit, unit === 'percent' ? 'g' : unit)
    ) {
      setValue(`${path}.unit`, getSmallestUnit(selection.unit), {
        shouldDirty: true,
      });
    }
    setFocusRequest({ name: `${path}.qty` as const });
  }

  return (
    <>
      <SearchSelectField
        label="Ingredient"
        placeholder="Choose or type a name"
        searchPlaceholder="Search or type a name"
        emptyMessage="Type the ingredient's name."
        options={lineOptions.sources}
        listExtraOptions={lineOptions.listTypedSources}
        value={source && 'id' in source ? source.id : null}
        text={source?.name}
        hint={source ? SOURCE_HINTS[source.kind] : undefined}
        error={fieldState.error?.message}
        isInitiallyOpen={isAdded}
        onChange={selectSource}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name={`${path}.qty`}
          label="Quantity"
          isNumeric
        />
        <FormSelectField
          control={control}
          name={`${path}.unit`}
          label="Unit"
          options={lineOptions.units}
        />
      </FieldRow>
    </>
  );
}
