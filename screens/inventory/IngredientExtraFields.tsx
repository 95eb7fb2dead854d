import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import ChipGroup from '../../components/ChipGroup';
import FieldRow from '../../components/fields/FieldRow';
import FormDisclosure from '../../components/form/FormDisclosure';
import FormSelectField from '../../components/form/FormSelectField';
import FormTextField from '../../components/form/FormTextField';
import { toOptions, toUnitOptions } from '../../components/options';
import SwitchRow from '../../components/SwitchRow';
import type { IngredientForm } from '../../domain/ingredients/ingredientForm';
import type {
  Ingredient,
  IngredientRole,
} from '../../domain/ingredients/records';
import { listFamilyUnits } from '../../domain/units';
import { useSettings } from '../../hooks/useServices';
import AllergenField from './AllergenField';
import { usePackUnitPrice } from './usePackUnitPrice';

const ROLE_OPTIONS = toOptions<IngredientRole>({
  flour: 'Flour',
  liquid: 'Liquid',
  other: 'Neither',
});

interface IngredientExtraFieldsProps {
  ingredient: Ingredient | null;
}

export default function IngredientExtraFields({
  ingredient,
}: IngredientExtraFieldsProps): ReactElement {
  const { control } = useFormContext<IngredientForm>();
  const { currencySymbol } = useSettings();
  const unit = useWatch({ control, name: 'unit' });
  const packUnitPrice = usePackUnitPrice(ingredient);
  const { field: isTracked } = useController({ control, name: 'isTracked' });
  const { field: role } = useController({ control, name: 'role' });
  const { field: allergens } = useController({ control, name: 'allergens' });
  return (
    <FormDisclosure
      control={control}
      names={['packName', 'packQty', 'packUnit', 'packPrice', 'supplier']}
      caption="Pack, supplier, tracking, baker's percent, allergens"
    >
      <FieldRow>
        <FormTextField
          control={control}
          name="packQty"
          label="Pack size"
          isNumeric
        />
        <FormSelectField
          control={control}
          name="packUnit"
          label="Pack unit"
          options={toUnitOptions(listFamilyUnits(unit))}
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          control={control}
          name="packPrice"
          label="Pack price"
          suffix={currencySymbol}
          hint={packUnitPrice ? `= ${packUnitPrice}` : undefined}
          isNumeric
        />
        <FormTextField
          control={control}
          name="packName"
          label="Pack name"
          placeholder="e.g. sack"
          autoCapitalize="none"
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="supplier"
        label="Supplier"
        autoCapitalize="words"
      />
      <SwitchRow
        label="Track stock"
        caption="Switch off for what never runs out, like tap water."
        isOn={isTracked.value}
        onChange={isTracked.onChange}
      />
      <ChipGroup
        label="In baker's percent it counts as"
        options={ROLE_OPTIONS}
        value={role.value}
        onChange={role.onChange}
      />
      <AllergenField
        allergens={allergens.value}
        onChange={allergens.onChange}
      />
    </FormDisclosure>
  );
}
