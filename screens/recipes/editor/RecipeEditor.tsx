import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import FieldRow from '../../../components/fields/FieldRow';
import FormScreen from '../../../components/form/FormScreen';
import FormTextField from '../../../components/form/FormTextField';
import Notice from '../../../components/Notice';
import type { LineCatalog } from '../../../domain/recipes/queries';
import {
  parseRecipeForm,
  type RecipeForm,
} from '../../../domain/recipes/recipeForm';
import type { Recipe } from '../../../domain/recipes/records';
import { saveRecipe } from '../../../domain/recipes/saveRecipe';
import { useAction } from '../../../hooks/useAction';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { Navigation } from '../../../navigation/types';
import DeleteRecipeButton from './DeleteRecipeButton';
import LineListEditor from './LineListEditor';
import RecipeExtraFields from './RecipeExtraFields';
import { useEditorDraft } from './useEditorDraft';

interface RecipeEditorProps {
  title: string;
  /** Undefined for a new recipe. */
  recipe: Recipe | undefined;
  catalog: LineCatalog;
  defaultValues: RecipeForm;
  draftKey: string;
  /** True if `defaultValues` have not been saved. */
  isDraft: boolean;
  isRestored: boolean;
}

export default function RecipeEditor({
  title,
  recipe,
  catalog,
  defaultValues,
  draftKey,
  isDraft,
  isRestored,
}: RecipeEditorProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const runSave = useAction(saveRecipe);
  const form = useValidatedForm({
    defaultValues,
    parse: values => parseRecipeForm(values, recipe),
    submit: input => runSave(recipe?.id, input),
    onSuccess: saved =>
      recipe
        ? navigation.goBack()
        : navigation.replace('RecipeDetail', { recipeId: saved.id }),
  });
  useEditorDraft(draftKey, form.methods, isDraft);
  const { control } = form.methods;
  return (
    <FormScreen title={title} form={form} isInitiallyUnsaved={isDraft}>
      {isRestored && (
        <Notice
          tone="warning"
          message="These are unsaved changes from last time. Save them, or go back to discard them."
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={defaultValues.name === ''}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="yieldServings"
          label="Base yield"
          isNumeric
        />
        <FormTextField
          control={control}
          name="yieldLabel"
          label="Yield label"
          placeholder="e.g. loaves"
          autoCapitalize="none"
        />
      </FieldRow>
      <LineListEditor catalog={catalog} recipeId={recipe?.id} />
      <FormTextField control={control} name="notes" label="Notes" multiline />
      <RecipeExtraFields />
      {recipe && (
        <DeleteRecipeButton recipe={recipe} onDeleted={form.closeForm} />
      )}
    </FormScreen>
  );
}
