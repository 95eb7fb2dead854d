import { useState, type ReactElement } from 'react';
import FormScreen from '../../components/form/FormScreen';
import FormTextField from '../../components/form/FormTextField';
import SwitchRow from '../../components/SwitchRow';
import { toRecipeDraft } from '../../domain/import/recipe/toRecipeDraft';
import { readIngredients } from '../../domain/ingredients/queries';
import type { RecipeForm } from '../../domain/recipes/recipeForm';
import { failField, succeed } from '../../domain/result';
import { useLazyQuery } from '../../hooks/useLazyQuery';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { RouteProps } from '../../navigation/types';

const EXAMPLE_RECIPE = `Brioche
Makes 12 buns

500g bread flour
250 g butter, softened
6 eggs
Salt: 10 g`;

export default function PasteRecipeScreen({
  navigation,
}: RouteProps<'PasteRecipe'>): ReactElement {
  const loadIngredients = useLazyQuery(readIngredients);
  const [addsIngredients, setAddsIngredients] = useState(false);
  const form = useValidatedForm({
    defaultValues: { text: '' },
    // The text is read on submission only, not at each keystroke.
    parse: ({ text }) => succeed(text),
    async submit(text: string) {
      const draft = toRecipeDraft(
        text,
        (await loadIngredients()) ?? [],
        addsIngredients ? 'newIngredient' : 'freeText',
      );
      return draft.ok ? draft : failField('text', draft.message);
    },
    onSuccess: (draft: RecipeForm) =>
      navigation.replace('RecipeEdit', { draft }),
  });

  return (
    <FormScreen title="Paste a recipe" submitLabel="Review" form={form}>
      <FormTextField
        control={form.methods.control}
        name="text"
        label="Recipe text"
        hint="One ingredient on each line. Spoons, cups and ounces are marked for you to fill in."
        placeholder={EXAMPLE_RECIPE}
        multiline
        autoCorrect={false}
        isTall
      />
      <SwitchRow
        label="Add new names to inventory"
        caption="Otherwise they stay as free text, with no stock or price."
        isOn={addsIngredients}
        onChange={setAddsIngredients}
      />
    </FormScreen>
  );
}
