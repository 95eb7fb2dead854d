import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import CheckboxRow from '../../components/CheckboxRow';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import WindowedRows from '../../components/WindowedRows';
import { formatAmount, formatSignedAmount } from '../../domain/amounts';
import { toggleItem } from '../../domain/collections';
import { joinNames } from '../../domain/names';
import {
  parseLogQuantity,
  type LogForm,
} from '../../domain/production/logForm';
import {
  readStockBasis,
  type StockBasis,
} from '../../domain/production/stockBasis';
import {
  isVisibleLine,
  reviewStock,
  shouldUpdateStock,
  type StockReviewLine,
} from '../../domain/production/stockReview';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSettings } from '../../hooks/useServices';
import ShortfallBadge from '../stock/ShortfallBadge';
import StockChangeRow from './StockChangeRow';

interface StockReviewCardProps {
  logId: string | undefined;
}

function describeSwitch(
  { log, isSubRecipe }: StockBasis,
  appliedLines: StockReviewLine[],
): string {
  const shortIngredients = appliedLines
    .filter(line => line.shortfall > 0)
    .map(line => line.ingredient);
  if (isSubRecipe && !log?.tookStock) {
    return 'Other recipes use this one and take its ingredients when they are logged. Leave this off, or they are taken twice.';
  }
  if (shortIngredients.length > 0) {
    return `Short of ${joinNames(shortIngredients)}. You can still save; stock stops at 0.`;
  }
  return log?.tookStock
    ? 'Brings stock in line with your change.'
    : "Deducts this batch's ingredients.";
}

export default function StockReviewCard({
  logId,
}: StockReviewCardProps): ReactElement | null {
  const { control, setValue } = useFormContext<LogForm>();
  const { takeFromStock } = useSettings();
  const [recipeId, producedOn, quantity, storedQuantity, stockChoice] =
    useWatch({
      control,
      name: [
        'recipeId',
        'producedOn',
        'quantity',
        'storedQuantity',
        'stockChoice',
      ],
    });
  const basis = useLiveQuery(readStockBasis, logId, recipeId, producedOn);
  if (!basis) {
    return null;
  }
  const { updateStock, excludedIngredientIds, scale } = stockChoice;
  const parsedQuantity = parseLogQuantity({ quantity, storedQuantity });
  const lines = parsedQuantity.ok
    ? reviewStock(basis, { quantity: parsedQuantity.value, scale }).filter(
        isVisibleLine,
      )
    : [];
  const isCorrection = basis.log?.tookStock;
  if (
    isCorrection ? lines.length === 0 : !basis.recipe?.graph.ingredients.size
  ) {
    return null;
  }
  const isOn = updateStock ?? shouldUpdateStock(basis, takeFromStock);
  const visibleLines = isOn ? lines : [];
  const isApplied = (line: StockReviewLine): boolean =>
    !excludedIngredientIds.includes(line.ingredient.id);

  function updateChoice(update: Partial<LogForm['stockChoice']>): void {
    setValue(
      'stockChoice',
      { ...stockChoice, ...update },
      { shouldDirty: true },
    );
  }

  function renderLine(line: StockReviewLine): ReactElement {
    const { id, name, unit, stockQty } = line.ingredient;
    if (line.delta === 0) {
      return <StockChangeRow line={line} />;
    }
    return (
      <CheckboxRow
        label={name}
        caption={`${formatAmount(stockQty, unit)} in stock`}
        value={formatSignedAmount(line.delta, unit)}
        isChecked={isApplied(line)}
        onChange={() =>
          updateChoice({
            excludedIngredientIds: toggleItem(excludedIngredientIds, id),
          })
        }
      >
        {isApplied(line) && (
          <ShortfallBadge shortfall={line.shortfall} unit={unit} />
        )}
      </CheckboxRow>
    );
  }

  return (
    <RowGroup>
      <SwitchRow
        label={isCorrection ? 'Correct stock' : 'Take from stock'}
        caption={describeSwitch(basis, visibleLines.filter(isApplied))}
        isOn={isOn}
        onChange={value => updateChoice({ updateStock: value })}
      />
      {visibleLines.length > 0 && (
        <WindowedRows
          items={visibleLines.map(line => ({
            ...line,
            id: line.ingredient.id,
          }))}
          hasSeparators
          renderRow={renderLine}
        />
      )}
    </RowGroup>
  );
}
