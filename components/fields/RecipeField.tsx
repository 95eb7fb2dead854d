import { useMemo, type ReactElement } from 'react';
import type { Recipe } from '../../domain/recipes/records';
import { toNamedOptions } from '../options';
import SearchSelectField from './SearchSelectField';

const NO_RECIPE_OPTION = { value: 'none', label: 'No recipe' };

interface RecipeFieldProps {
  recipes: readonly Recipe[];
  recipeId: string | null;
  onChange: (recipe: Recipe) => void;
  /** Makes the field optional. */
  onClear?: () => void;
  isInitiallyOpen?: boolean;
  error?: string;
}

export default function RecipeField({
  recipes,
  recipeId,
  onChange,
  onClear,
  ...fieldProps
}: RecipeFieldProps): ReactElement {
  const isOptional = onClear !== undefined;
  const canClear = isOptional && recipeId !== null;
  const options = useMemo(
    () => [...(canClear ? [NO_RECIPE_OPTION] : []), ...toNamedOptions(recipes)],
    [recipes, canClear],
  );
  function selectOption(value: string): void {
    const recipe = recipes.find(({ id }) => id === value);
    if (recipe) {
      onChange(recipe);
    } else {
      onClear?.();
    }
  }

  return (
    <SearchSelectField
      label="Recipe"
      placeholder={isOptional ? 'Optional' : 'Choose a recipe'}
      searchPlaceholder="Search recipes"
      emptyMessage={
        recipes.length === 0 ? 'No recipes yet.' : 'No recipe matches.'
      }
      options={options}
      value={recipeId}
      onChange={selectOption}
      {...fieldProps}
    />
  );
}
