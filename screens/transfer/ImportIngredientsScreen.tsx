import { useRef, useState, type ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import ProgressSummary from '../../components/ProgressSummary';
import Screen from '../../components/Screen';
import type { ImportSummary } from '../../domain/import/ingredients/importIngredients';
import { formatCount, joinDetails } from '../../domain/text';
import { DISCARD_REQUEST, useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useConfirm, useToast } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/types';
import ImportButton from './ImportButton';
import ImportPreviewList from './ImportPreviewList';
import ImportSourceFields from './ImportSourceFields';
import { useIngredientImport } from './useIngredientImport';

export default function ImportIngredientsScreen({
  navigation,
}: RouteProps<'ImportIngredients'>): ReactElement {
  const { setToast } = useToast();
  const requestConfirmation = useConfirm();
  const [pastedText, setPastedText] = useState('');
  const isImported = useRef(false);
  const { preview, progress, ...importer } = useIngredientImport(closeScreen);
  const hasEdits = Object.keys(preview?.request.edits ?? {}).length > 0;
  useDiscardGuard(
    preview !== null || pastedText !== '',
    () => isImported.current,
  );

  function closeScreen({
    addedCount,
    updatedCount,
    repricedIds,
  }: ImportSummary): void {
    // A second tap can land while the screen is animating out.
    if (isImported.current) {
      return;
    }
    isImported.current = true;
    setToast({
      message: joinDetails(
        addedCount > 0 && `${formatCount(addedCount, 'ingredient')} added`,
        updatedCount > 0 &&
          `${formatCount(updatedCount, 'ingredient')} updated`,
      ),
    });
    if (repricedIds.length > 0) {
      navigation.replace('PriceImpact', { ingredientIds: repricedIds });
    } else {
      navigation.goBack();
    }
  }

  async function restartImport(): Promise<void> {
    if (!hasEdits || (await requestConfirmation(DISCARD_REQUEST))) {
      importer.discardPreview();
    }
  }

  const progressBar = progress !== null && (
    <ProgressSummary label="Working through the rows…" fraction={progress} />
  );
  if (!preview) {
    const previewButton = pastedText.trim() !== '' && (
      <ActionButton
        label="Preview"
        onPress={() => importer.readPastedText(pastedText)}
      />
    );
    return (
      <Screen title="Import ingredients" footer={progressBar || previewButton}>
        <ImportSourceFields
          pastedText={pastedText}
          refusal={importer.refusal}
          onChangeText={setPastedText}
          onPickFile={importer.pickFile}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Preview"
      actions={
        <ActionButton
          label="Start again"
          variant="text"
          disabled={progress !== null}
          onPress={restartImport}
        />
      }
      footer={
        progressBar || (
          <ImportButton rows={preview.rows} onPress={importer.commitImport} />
        )
      }
    >
      <ImportPreviewList
        preview={preview}
        isBusy={progress !== null}
        onChangeRequest={importer.updateRequest}
      />
    </Screen>
  );
}
