import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import FieldRow from '../../../components/fields/FieldRow';
import FormDisclosure from '../../../components/form/FormDisclosure';
import FormSelectField from '../../../components/form/FormSelectField';
import FormTextField from '../../../components/form/FormTextField';
import { toUnitOptions } from '../../../components/options';
import Section from '../../../components/Section';
import SwitchRow from '../../../components/SwitchRow';
import type { RecipeForm } from '../../../domain/recipes/recipeForm';
import { UNITS } from '../../../domain/units';
import { useSettings } from '../../../hooks/useServices';

export default function RecipeExtraFields(): ReactElement {
  const { control } = useFormContext<RecipeForm>();
  const { currencySymbol } = useSettings();
  const { field: isUnfermented } = useController({
    control,
    name: 'isUnfermented',
  });
  return (
    <FormDisclosure
      control={control}
      names={['sellingPrice', 'outputQty']}
      caption="Selling price, use in other recipes"
    >
      <FormTextField
        control={control}
        name="sellingPrice"
        label="Selling price"
        suffix={currencySymbol}
        hint="For one serving. Shows your margin on ingredients."
        isNumeric
      />
      <Section
        title="In other recipes"
        caption="Say what one batch makes, after any loss. Leave it blank to use the sum of the weights."
      >
        <FieldRow>
          <FormTextField
            control={control}
            name="outputQty"
            label="Makes"
            isNumeric
          />
          <FormSelectField
            control={control}
            name="outputUnit"
            label="Makes unit"
            options={toUnitOptions(UNITS)}
          />
        </FieldRow>
        <SwitchRow
          label="Not a preferment"
          caption="For a scald, filling or topping: its flour isn't counted as prefermented."
          isOn={isUnfermented.value}
          onChange={isUnfermented.onChange}
        />
      </Section>
    </FormDisclosure>
  );
}
