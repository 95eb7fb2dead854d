import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { getEditorDraftId } from '../../../domain/recipes/editorDraft';
import type { RecipeForm } from '../../../domain/recipes/recipeForm';
import { useDraftWriter } from '../../../hooks/useDraftWriter';
import type { Navigation } from '../../../navigation/types';

/** Stores the input while the editor is open, in case the system ends the app. */
export function useEditorDraft(
  draftKey: string,
  { subscribe, getValues }: UseFormReturn<RecipeForm>,
  isInitiallyUnsaved: boolean,
): void {
  const navigation = useNavigation<Navigation>();
  const { key: routeKey } = useRoute();
  const { scheduleWrite, flushWrite } = useDraftWriter(
    getEditorDraftId(draftKey),
  );

  useEffect(() => {
    if (isInitiallyUnsaved) {
      scheduleWrite(getValues());
    }
    const unsubscribe = subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ values, isDirty }) =>
        scheduleWrite(isDirty || isInitiallyUnsaved ? values : null),
    });
    return () => {
      unsubscribe();
      // The route is gone only if the user saved or discarded; a crash leaves it on the stack.
      if (!navigation.getState().routes.some(({ key }) => key === routeKey)) {
        scheduleWrite(null);
        flushWrite();
      }
    };
  }, [
    navigation,
    routeKey,
    subscribe,
    getValues,
    isInitiallyUnsaved,
    scheduleWrite,
    flushWrite,
  ]);
}
