import type { ReactElement } from 'react';
import ButtonRow from '../../../components/ButtonRow';
import FieldRow from '../../../components/fields/FieldRow';
import SearchSelectField from '../../../components/fields/SearchSelectField';
import SelectField from '../../../components/fields/SelectField';
import { toUnitOptions } from '../../../components/options';
import { formatAmount } from '../../../domain/amounts';
import { getLineName } from '../../../domain/recipes/graph';
import type { RecipeDetail } from '../../../domain/recipes/queries';
import { joinDetails } from '../../../domain/text';
import { listFamilyUnits } from '../../../domain/units';
import MultiplierChip from './MultiplierChip';
import ScaleNumberField from './ScaleNumberField';
import { useScaleState } from './scaleContext';

const MULTIPLIER_PRESETS = [0.5, 2, 3];

export default function ScaleFields({
  formula,
  graph,
}: RecipeDetail): ReactElement {
  const mode = useScaleState(({ form }) => form.mode);
  const unit = useScaleState(({ form }) => form.unit);
  const lineId = useScaleState(({ form }) => form.lineId);
  const lineError = useScaleState(({ scale }) =>
    scale.ok ? undefined : scale.fieldErrors.lineId,
  );
  const updateForm = useScaleState(state => state.updateForm);
  const changeMode = useScaleState(state => state.changeMode);

  function renderAmountFields(label: string): ReactElement {
    return (
      <FieldRow>
        <ScaleNumberField field="amount" label={label} />
        <SelectField
          label="Unit"
          options={toUnitOptions(listFamilyUnits(unit))}
          value={unit}
          onChange={newUnit => updateForm({ unit: newUnit })}
        />
      </FieldRow>
    );
  }

  switch (mode) {
    case 'multiplier':
      return (
        <>
          <ScaleNumberField field="amount" label="Multiplier" />
          <ButtonRow>
            {MULTIPLIER_PRESETS.map(preset => (
              <MultiplierChip key={preset} multiplier={preset} />
            ))}
          </ButtonRow>
        </>
      );
    case 'servings':
      return (
        <ScaleNumberField
          field="amount"
          label="Target servings"
          suffix={formula.recipe.yieldLabel}
        />
      );
    case 'totalWeight':
      return renderAmountFields('Total weight');
    case 'pieces':
      return (
        <>
          <FieldRow>
            <ScaleNumberField field="pieces" label="Pieces" />
            <ScaleNumberField
              field="amount"
              label="Piece weight"
              suffix={unit}
            />
          </FieldRow>
          <ScaleNumberField field="lossPct" label="Loss %" suffix="optional" />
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
            value={lineId}
            error={lineError}
            onChange={newLineId => changeMode('line', newLineId)}
          />
          {renderAmountFields('I have')}
        </>
      );
  }
}
