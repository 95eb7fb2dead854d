import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Badge from '../../components/Badge';
import FieldRow from '../../components/fields/FieldRow';
import TextField from '../../components/fields/TextField';
import Notice from '../../components/Notice';
import SplitRow from '../../components/SplitRow';
import Typography from '../../components/Typography';
import { formatAmount, formatSignedAmount } from '../../domain/amounts';
import { formatPack } from '../../domain/ingredients/packs';
import type { Ingredient } from '../../domain/ingredients/records';
import { formatPriceNumber } from '../../domain/money';
import {
  calculateVariance,
  parseBulkEntry,
  type BulkEntry,
  type BulkEntryKind,
  type BulkEntryText,
} from '../../domain/stock/bulkEntry';
import { getDeliveryPriceUnit } from '../../domain/stock/delivery';
import { joinDetails } from '../../domain/text';
import { describeLaterMovements } from './describeLaterMovements';
import type { BulkEntryStore } from './useBulkEntries';

interface BulkEntryRowProps {
  kind: BulkEntryKind;
  ingredient: Ingredient;
  store: BulkEntryStore;
}

function renderVariance(
  entry: BulkEntry,
  ingredient: Ingredient,
  countedQty: number,
): ReactElement {
  const variance = calculateVariance(entry, ingredient, countedQty);
  return variance === 0 ? (
    <Badge label="Matches" tone="success" />
  ) : (
    <Badge
      label={`Variance ${formatSignedAmount(variance, ingredient.unit)}`}
      tone="warning"
    />
  );
}

function BulkEntryRow({
  kind,
  ingredient,
  store,
}: BulkEntryRowProps): ReactElement {
  const { id, name, unit, stockQty, packPrice, unitPrice } = ingredient;
  const entry = useStore(store, ({ entries }) => entries[id]);
  const updateEntry = useStore(store, state => state.updateEntry);
  const pack = formatPack(ingredient);
  const parsed = entry && parseBulkEntry(entry, ingredient);
  const qty = parsed?.ok ? parsed.value.qty : null;
  const currentPrice = pack ? packPrice : unitPrice;
  const laterMovements = entry && describeLaterMovements(kind, entry, unit);
  const isDelivery = kind === 'delivery';
  const formatTotal = isDelivery ? formatSignedAmount : formatAmount;

  function renderField(
    field: keyof BulkEntryText,
    label: string,
    placeholder?: string,
  ): ReactElement {
    return (
      <TextField
        label={label}
        placeholder={placeholder}
        isNumeric
        value={entry?.[field] ?? ''}
        error={
          parsed?.ok === false && field in parsed.fieldErrors
            ? 'Check this'
            : undefined
        }
        onChangeText={text => updateEntry(ingredient, { [field]: text })}
      />
    );
  }

  return (
    <View role="group" aria-label={name} className="gap-2 py-3">
      <SplitRow
        className="min-h-[52px]"
        value={qty === null ? undefined : formatTotal(qty, unit)}
        valueColor={isDelivery ? 'success' : undefined}
        detail={
          !isDelivery &&
          entry &&
          !entry.isCountedSince &&
          qty !== null &&
          renderVariance(entry, ingredient, qty)
        }
      >
        <Typography variant="heading">{name}</Typography>
        <Typography variant="caption">
          {joinDetails(`${formatAmount(stockQty, unit)} in stock`, pack)}
        </Typography>
      </SplitRow>
      {/* The key stops a recycled row from carrying the focus over to another ingredient. */}
      <FieldRow key={id}>
        {pack || entry?.packs ? renderField('packs', 'Packs') : null}
        {renderField(
          'loose',
          `${pack ? 'Loose' : 'Amount'} (${entry?.unit ?? unit})`,
        )}
        {isDelivery &&
          renderField(
            'price',
            pack
              ? 'Pack price'
              : `Price per ${getDeliveryPriceUnit(ingredient)}`,
            currentPrice === null ? undefined : formatPriceNumber(currentPrice),
          )}
      </FieldRow>
      {parsed?.ok === false && (
        <Notice tone="danger" message={parsed.message} />
      )}
      {laterMovements ? (
        <Notice tone="warning" message={laterMovements} />
      ) : null}
    </View>
  );
}

export default memo(BulkEntryRow);
