import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import ActionButton from '../../components/ActionButton';
import DiscardGuard from '../../components/form/DiscardGuard';
import FormTextField from '../../components/form/FormTextField';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import type { EstimateInput } from '../../domain/costing/calculateEstimate';
import {
  parseEstimateForm,
  type EstimateForm,
} from '../../domain/costing/estimateForm';
import type { SavedEstimate } from '../../domain/costing/queries';
import type { Recipe } from '../../domain/recipes/records';
import { succeed } from '../../domain/result';
import { DISCARD_REQUEST } from '../../hooks/useDiscardGuard';
import { useConfirm } from '../../hooks/useServices';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import EstimateFiguresProvider from './EstimateFiguresProvider';
import EstimateResults from './EstimateResults';
import OverheadListEditor from './OverheadListEditor';
import PriceSummary from './PriceSummary';
import ProductListEditor from './ProductListEditor';
import SavedEstimateCard from './SavedEstimateCard';
import SavedEstimateList from './SavedEstimateList';
import SaveEstimateSheet from './SaveEstimateSheet';

interface EstimatorProps {
  recipes: Recipe[];
  saved: SavedEstimate | null;
  defaultValues: EstimateForm;
  /** Null starts a new estimate. */
  onOpenEstimate: (estimateId: string | null) => void;
}

export default function Estimator({
  recipes,
  saved,
  defaultValues,
  onOpenEstimate,
}: EstimatorProps): ReactElement {
  const requestConfirmation = useConfirm();
  const [inputToSave, setInputToSave] = useState<EstimateInput | null>(null);
  const { methods, submitForm, rejectionCount } = useValidatedForm({
    defaultValues,
    parse: parseEstimateForm,
    submit: async input => succeed(input),
    onSuccess: setInputToSave,
    isReusable: true,
    isLive: true,
  });
  const { control, subscribe } = methods;
  const isDirtyRef = useRef(false);
  useEffect(
    () =>
      subscribe({
        formState: { isDirty: true },
        callback: ({ isDirty = false }) => {
          isDirtyRef.current = isDirty;
        },
      }),
    [subscribe],
  );
  // Looking up the cost of one recipe is not work worth a confirmation.
  const hasAddedRows = useWatch({
    control,
    compute: (form: EstimateForm) =>
      form.products.length > 1 || form.overheads.length > 0,
  });
  const hasUnsavedInput = (isDirty: boolean): boolean =>
    isDirty && (hasAddedRows || saved !== null);

  async function openEstimate(estimateId: string | null): Promise<void> {
    if (
      !hasUnsavedInput(isDirtyRef.current) ||
      (await requestConfirmation(DISCARD_REQUEST))
    ) {
      onOpenEstimate(estimateId);
    }
  }

  return (
    <FormProvider {...methods}>
      <DiscardGuard hasUnsavedInput={hasUnsavedInput} />
      <EstimateFiguresProvider>
        <Screen
          title="Cost Estimator"
          actions={
            saved && (
              <ActionButton
                label="New"
                variant="text"
                onPress={() => openEstimate(null)}
              />
            )
          }
          footer={
            <>
              <PriceSummary />
              <ActionButton
                label={saved ? 'Update estimate' : 'Save estimate'}
                onPress={submitForm}
              />
            </>
          }
        >
          <ScrollContent rejectionCount={rejectionCount}>
            {saved && <SavedEstimateCard saved={saved} />}
            <ProductListEditor recipes={recipes} />
            <OverheadListEditor />
            <FormTextField
              control={control}
              name="marginPct"
              label="Margin %"
              isNumeric
            />
            <EstimateResults />
            <SavedEstimateList
              openEstimateId={saved?.estimate.id}
              onOpen={openEstimate}
            />
          </ScrollContent>

          {inputToSave && (
            <SaveEstimateSheet
              input={inputToSave}
              estimate={saved?.estimate}
              onSaved={onOpenEstimate}
              onClose={() => setInputToSave(null)}
            />
          )}
        </Screen>
      </EstimateFiguresProvider>
    </FormProvider>
  );
}
