import type { ReactElement } from 'react';
import Screen from '../../../components/Screen';
import { readEditorDraft } from '../../../domain/recipes/editorDraft';
import {
  readLineCatalog,
  readRecipeDetail,
} from '../../../domain/recipes/queries';
import {
  EMPTY_RECIPE_FORM,
  toRecipeForm,
} from '../../../domain/recipes/recipeForm';
import { useInitialQuery } from '../../../hooks/useInitialQuery';
import type { RouteProps } from '../../../navigation/types';
import RecipeEditor from './RecipeEditor';

export default function RecipeEditScreen({
  route,
}: RouteProps<'RecipeEdit'>): ReactElement {
  const {
    recipeId,
    draft,
    draftKey = recipeId ?? route.key,
  } = route.params ?? {};
  const detail = useInitialQuery(readRecipeDetail, recipeId);
  const catalog = useInitialQuery(readLineCatalog);
  const storedDraft = useInitialQuery(readEditorDraft, draftKey);
  const title = recipeId ? 'Edit recipe' : 'New recipe';
  if (!catalog || detail === undefined || storedDraft === undefined) {
    return <Screen title={title} />;
  }
  const unsavedValues = draft ?? storedDraft;
  const savedValues = detail
    ? toRecipeForm(detail.graph, detail.formula.recipe.id)
    : EMPTY_RECIPE_FORM;
  return (
    <RecipeEditor
      title={title}
      recipe={detail?.formula.recipe}
      catalog={catalog}
      defaultValues={unsavedValues ?? savedValues}
      draftKey={draftKey}
      isRestored={storedDraft !== null}
      isDraft={unsavedValues !== null}
    />
  );
}
