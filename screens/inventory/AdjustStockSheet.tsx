import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import ChipGroup from '../../components/ChipGroup';
import FieldRow from '../../components/fields/FieldRow';
import FormSelectField from '../../components/form/FormSelectField';
import FormTextField from '../../components/form/FormTextField';
import Notice from '../../components/Notice';
import { toUnitOptions } from '../../components/options';
import Sheet from '../../components/Sheet';
import SheetActions from '../../components/SheetActions';
import { formatAmount } from '../../domain/amounts';
import type { Ingredient } from '../../domain/ingredients/records';
import {
  exceedsStock,
  parseAdjustmentForm,
  type AdjustmentForm,
} from '../../domain/stock/adjustmentForm';
import { REASON_LABELS } from '../../domain/stock/records';
import { listFamilyUnits } from '../../domain/units';
import { useAdjustStock } from '../../hooks/useAdjustStock';
import { useValidatedForm } from '../../hooks/useValidatedForm';

const DIRECTIONS = {
  add: { title: 'Add stock', sign: 1, reasons: ['delivery', 'correction'] },
  remove: {
    title: 'Remove stock',
    sign: -1,
    reasons: ['usage', 'waste', 'correction'],
  },
} as const;

export type AdjustDirection = keyof typeof DIRECTIONS;

interface AdjustStockSheetProps {
  ingredient: Ingredient;
  direction: AdjustDirection;
  onClose: () => void;
}

export default function AdjustStockSheet({
  ingredient,
  direction,
  onClose,
}: AdjustStockSheetProps): ReactElement {
  const { title, sign, reasons } = DIRECTIONS[direction];
  const adjustStock = useAdjustStock();
  const defaultValues: AdjustmentForm = {
    amount: '',
    unit: ingredient.unit,
    reason: reasons[0],
  };
  const { methods, submitForm } = useValidatedForm({
    defaultValues,
    parse: values => parseAdjustmentForm(values, ingredient.id, sign),
    submit: adjustStock,
    onSuccess: onClose,
  });
  const { control } = methods;
  const [amount, unit, reason] = useWatch({
    control,
    name: ['amount', 'unit', 'reason'],
  });
  const request = parseAdjustmentForm(
    { amount, unit, reason },
    ingredient.id,
    sign,
  );
  const isWarningShown = request.ok && exceedsStock(request.value, ingredient);

  const stockText = formatAmount(ingredient.stockQty, ingredient.unit);
  return (
    <Sheet
      title={title}
      isDismissible={amount === ''}
      onClose={onClose}
      onOpen={() => methods.setFocus('amount')}
    >
      <FieldRow>
        <FormTextField
          control={control}
          name="amount"
          label="Amount"
          hint={`${stockText} in stock`}
          isNumeric
          autoFocus
          onSubmitEditing={isWarningShown ? undefined : submitForm}
        />
        <FormSelectField
          control={control}
          name="unit"
          label="Unit"
          options={toUnitOptions(listFamilyUnits(ingredient.unit))}
        />
      </FieldRow>
      <ChipGroup
        label="Reason"
        options={reasons.map(value => ({ value, label: REASON_LABELS[value] }))}
        value={reason}
        onChange={value => methods.setValue('reason', value)}
      />
      {isWarningShown && (
        <Notice
          tone="warning"
          message={`Only ${stockText} is in stock. Stock can't go below 0, so it will be set to 0.`}
        />
      )}
      <SheetActions
        confirmLabel={isWarningShown ? 'Set stock to 0' : 'Confirm'}
        isDestructive={isWarningShown}
        onConfirm={submitForm}
        onCancel={onClose}
      />
    </Sheet>
  );
}
