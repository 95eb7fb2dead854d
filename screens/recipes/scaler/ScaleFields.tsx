import type { ReactElement } from 'react';
import FieldRow from '../../../components/fields/FieldRow';
import SearchSelectField from '../../../components/fields/SearchSelectField';
import SelectField from '../../../components/fields/SelectField';
import { toUnitOptions } from '../../../components/options';
import { formatAmount } from '../../../domain/amounts';
import { getLineName } from '../../../domain/recipes/graph';
import type { RecipeDetail } from '../../../domain/recipes/queries';
import { joinDetails } from '../../../domain/text';
import { listFamilyUnits } from '../../../domain/units';
import ScaleNumberField from './ScaleNumberField';
import { useScaleState } from './scaleContext';

export const PIECES_LABELS = {
  pieces: 'Pieces',
  amount: 'Piece weight',
  lossPct: 'Loss %',
};

export default function ScaleFields({
  formula,
  graph,
}: RecipeDetail): ReactElement {
  const mode = useScaleState(({ form }) => form.mode);
  const unit = useScaleState(({ form }) => form.unit);
  const lineId = useScaleState(({ form }) => form.lineId);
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
      return <ScaleNumberField field="amount" label="Multiplier" />;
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
        <FieldRow minWidths={[84, 104, 68]}>
          <ScaleNumberField field="pieces" label={PIECES_LABELS.pieces} />
          <ScaleNumberField
            field="amount"
            label={PIECES_LABELS.amount}
            suffix={unit}
          />
          <ScaleNumberField
            field="lossPct"
            label={PIECES_LABELS.lossPct}
            placeholder="0"
          />
        </FieldRow>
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
            onChange={newLineId => changeMode('line', newLineId)}
          />
          {renderAmountFields('I have')}
        </>
      );
  }
}
