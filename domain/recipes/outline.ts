import { calculateSubRecipeFactor } from './expandRecipes';
import { getFormula, getLineName, type RecipeGraph } from './graph';
import type { Recipe, RecipeLine } from './records';
import { getNewHeading } from './totals';

interface OutlinePosition {
  /** Unique in the outline, even where a shared sub-recipe is expanded twice. */
  id: string;
  /** 0 for the recipe's own lines. */
  depth: number;
  /** Batches of the row's recipe in one batch of the top-level recipe. */
  baseFactor: number;
}

export interface OutlineLine extends OutlinePosition {
  kind: 'line';
  line: RecipeLine;
  name: string;
  /** The heading that starts at this line, or an empty string. */
  heading: string;
  isFirst: boolean;
  isExpanded: boolean;
}

/** Follows the lines of an expanded sub-recipe. */
interface OutlineFooter extends OutlinePosition {
  kind: 'footer';
  recipe: Recipe;
}

export type OutlineRow = OutlineLine | OutlineFooter;

/** Flattens a recipe's lines, and those of the sub-recipe rows in `expandedIds`, into display order. */
export function listOutlineRows(
  graph: RecipeGraph,
  recipeId: string,
  expandedIds: readonly string[],
): OutlineRow[] {
  function listRows(
    lines: readonly RecipeLine[],
    parent: OutlinePosition,
  ): OutlineRow[] {
    return lines.flatMap((line, index): OutlineRow[] => {
      const id = `${parent.id}/${line.id}`;
      const row: OutlineLine = {
        ...parent,
        id,
        kind: 'line',
        line,
        name: getLineName(graph, line),
        heading: getNewHeading(lines, index),
        isFirst: index === 0,
        isExpanded: expandedIds.includes(id),
      };
      if (line.subRecipeId === null || !row.isExpanded) {
        return [row];
      }
      const formula = getFormula(graph, line.subRecipeId);
      const inner = {
        id,
        depth: row.depth + 1,
        baseFactor: row.baseFactor * calculateSubRecipeFactor(formula, line),
      };
      return [
        row,
        ...listRows(formula.lines, inner),
        {
          ...inner,
          id: `${id}/footer`,
          kind: 'footer',
          recipe: formula.recipe,
        },
      ];
    });
  }

  return listRows(getFormula(graph, recipeId).lines, {
    id: recipeId,
    depth: 0,
    baseFactor: 1,
  });
}
