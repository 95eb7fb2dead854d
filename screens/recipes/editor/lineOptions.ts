import {
  toNamedOptions,
  toUnitOptions,
  type Option,
} from '../../../components/options';
import { toNameKey } from '../../../domain/names';
import type { LineCatalog } from '../../../domain/recipes/queries';
import type { LineSource, LineUnit } from '../../../domain/recipes/recipeForm';
import { UNITS, type Unit } from '../../../domain/units';

const PERCENT_OPTION: Option<LineUnit> = {
  value: 'percent',
  label: '% of flour',
};

/** What the editor's pickers offer, built once and shared by all lines. */
export interface LineOptions {
  sources: Option<string>[];
  units: Option<LineUnit>[];
  listTypedSources: (query: string) => Option<string>[];
  /** `unit` is the unit in which the source is stocked or made, if it has one. */
  resolveSource: (
    value: string,
    query: string,
  ) => { source: LineSource; unit?: Unit };
}

export function createLineOptions(
  { ingredients, recipes }: LineCatalog,
  recipeId: string | undefined,
): LineOptions {
  const subRecipes = recipes.filter(({ id }) => id !== recipeId);
  const nameKeys = new Set(ingredients.map(({ name }) => toNameKey(name)));
  const hasFlour = ingredients.some(({ role }) => role === 'flour');
  return {
    sources: [
      ...toNamedOptions(ingredients),
      ...toNamedOptions(subRecipes).map(option => ({
        ...option,
        caption: 'Recipe',
      })),
    ],
    units: [...toUnitOptions(UNITS), ...(hasFlour ? [PERCENT_OPTION] : [])],

    listTypedSources(query) {
      if (query === '') {
        return [];
      }
      const freeText = {
        value: 'freeText',
        label: `Use “${query}” as free text`,
        caption: 'No stock or price',
      };
      const newIngredient = {
        value: 'newIngredient',
        label: `Add “${query}” as a new ingredient`,
        caption: 'Joins the inventory when you save',
      };
      return nameKeys.has(toNameKey(query))
        ? [freeText]
        : [newIngredient, freeText];
    },

    resolveSource(value, query) {
      const ingredient = ingredients.find(({ id }) => id === value);
      if (ingredient) {
        return {
          source: { kind: 'ingredient', id: value, name: ingredient.name },
          unit: ingredient.unit,
        };
      }
      const recipe = subRecipes.find(({ id }) => id === value);
      if (recipe) {
        return {
          source: { kind: 'recipe', id: value, name: recipe.name },
          unit: recipe.outputUnit ?? 'g',
        };
      }
      return {
        source: {
          kind: value === 'newIngredient' ? 'newIngredient' : 'freeText',
          name: query,
        },
      };
    },
  };
}
