import type { ReactElement } from 'react';
import ButtonRow from '../../../components/ButtonRow';
import Chip from '../../../components/Chip';
import FieldRow from '../../../components/fields/FieldRow';
import SearchSelectField from '../../../components/fields/SearchSelectField';
import SelectField from '../../../components/fields/SelectField';
import TextField from '../../../components/fields/TextField';
import { toUnitOptions } from '../../../components/options';
import { getLineName } from '../../../domain/recipes/graph';
import type { RecipeDetail } from '../../../domain/recipes/queries';
import { formatAmount } from '../../../domain/amounts';
import { joinDetails } from '../../../domain/text';
import { listFamilyUnits } from '../../../domain/units';
import { useScale } from './ScaleProvider';

const MULTIPLIER_PRESETS = [0.5, 2, 3];

export default function ScaleFields({
  formula,
  graph,
}: RecipeDetail): ReactElement {
  const { form, scale, updateForm, changeMode } = useScale();
  const errors = scale.ok ? {} : scale.fieldErrors;

  function renderNumberField(
    field: 'amount' | 'pieces' | 'lossPct',
    label: string,
    suffix?: string,
  ): ReactElement {
    return (
      <TextField
        label={label}
        suffix={suffix}
        isNumeric
        value={form[field]}
        error={errors[field]}
        onChangeText={text => updateForm({ [field]: text })}
      />
    );
  }

  function renderAmountFields(label: string): ReactElement {
    return (
      <FieldRow>
        {renderNumberField('amount', label)}
        <SelectField
          label="Unit"
          options={toUnitOptions(listFamilyUnits(form.unit))}
          value={form.unit}
          onChange={unit => updateForm({ unit })}
        />
      </FieldRow>
    );
  }

  switch (form.mode) {
    case 'multiplier':
      return (
        <>
          {renderNumberField('amount', 'Multiplier')}
          <ButtonRow>
            {MULTIPLIER_PRESETS.map(preset => (
              <Chip
                key={preset}
                label={`${preset}×`}
                isSelected={scale.ok && scale.value.factor === preset}
                onPress={() =>
                  updateForm({ amount: String(preset), storedAmount: preset })
                }
              />
            ))}
          </ButtonRow>
        </>
      );
    case 'servings':
      return renderNumberField(
        'amount',
        'Target servings',
        formula.recipe.yieldLabel,
      );
    case 'totalWeight':
      return renderAmountFields('Total weight');
    case 'pieces':
      return (
        <>
          <FieldRow>
            {renderNumberField('pieces', 'Pieces')}
            {renderNumberField('amount', 'Piece weight', form.unit)}
          </FieldRow>
          {renderNumberField('lossPct', 'Loss %', 'optional')}
        </>
      );
    case 'line':
      return (
        <>
          <SearchSelectField
            label="Line"
            placeholder="Choose a line"
            searchPlaceholder="Search lines"
            emptyMessage="No line matches."
            options={formula.lines.map(line => ({
              value: line.id,
              label: getLineName(graph, line),
              caption: joinDetails(
                line.heading,
                formatAmount(line.qty, line.unit),
              ),
            }))}
            value={form.lineId}
            error={errors.lineId}
            onChange={lineId => changeMode('line', lineId)}
          />
          {renderAmountFields('I have')}
        </>
      );
  }
}
