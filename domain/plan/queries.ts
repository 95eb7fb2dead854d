import {
  getDistinct,
  getRequired,
  indexById,
  sortByPosition,
  sumBy,
} from '../collections';
import type { Day } from '../days';
import { sortByText } from '../names';
import { roundDecimal } from '../numbers/formatNumber';
import type { ProductionLog } from '../production/records';
import {
  expandRecipes,
  type Expansion,
  type IngredientRequirement,
  type SubRecipeRequirement,
} from '../recipes/expandRecipes';
import { readRecipeGraph } from '../recipes/graph';
import type { Recipe } from '../recipes/records';
import { scaleByFactor, scaleToQuantity, type Scale } from '../recipes/scale';
import { calculateShortfall } from '../stock/levels';
import type { Comparison, Reader } from '../storage/reader';
import type { PlanItem } from './records';

export interface PlannedProduct {
  item: PlanItem;
  recipe: Recipe;
  /** The sum of the recipe's log entries on the planned day. */
  loggedQuantity: number;
  remainingQuantity: number;
}

/** The sub-recipes and ingredients cover only what has not been logged yet. */
export interface Plan extends Expansion {
  products: PlannedProduct[];
  subRecipes: (SubRecipeRequirement & { isLogged: boolean })[];
  /** Shortages first. */
  ingredients: (IngredientRequirement & { shortfall: number })[];
}

function sumLoggedQuantity(logs: ProductionLog[], recipeId: string): number {
  return sumBy(logs, log => (log.recipeId === recipeId ? log.quantity : 0));
}

async function readProductsWithLogs(
  reader: Reader,
  day: Day | Comparison<Day>,
): Promise<{ products: PlannedProduct[]; logs: ProductionLog[] }> {
  const items = await reader.list('planItems', { where: { day } });
  if (items.length === 0) {
    return { products: [], logs: [] };
  }
  const recipeIds = getDistinct(items.map(item => item.recipeId));
  const recipes = indexById(
    await reader.list('recipes', { where: { id: { oneOf: recipeIds } } }),
  );
  const logs = await reader.list('productionLogs', {
    where: { producedOn: day },
  });
  const products = sortByPosition(items).map(item => {
    const loggedQuantity = sumLoggedQuantity(
      logs.filter(log => log.producedOn === item.day),
      item.recipeId,
    );
    return {
      item,
      recipe: getRequired(recipes, item.recipeId),
      loggedQuantity,
      remainingQuantity: calculateShortfall(loggedQuantity, item.quantity),
    };
  });
  return { products, logs };
}

export async function readPlannedProducts(
  reader: Reader,
  day: Day,
): Promise<PlannedProduct[]> {
  return (await readProductsWithLogs(reader, day)).products;
}

/** Returns the scale of what is left to make, or of the whole item once it is logged. */
export function getPlannedScale({
  item,
  recipe,
  remainingQuantity,
}: PlannedProduct): Scale {
  return scaleToQuantity(recipe, remainingQuantity || item.quantity);
}

export async function readPlan(
  reader: Reader,
  day: Day | Comparison<Day>,
): Promise<Plan> {
  const { products, logs } = await readProductsWithLogs(reader, day);
  const roots = products
    .filter(({ remainingQuantity }) => remainingQuantity > 0)
    .map(product => ({
      recipeId: product.recipe.id,
      ...getPlannedScale(product),
    }));
  const graph = await readRecipeGraph(
    reader,
    getDistinct(roots.map(root => root.recipeId)),
  );
  const expansion = expandRecipes(graph, roots);
  const ingredients = sortByText(
    expansion.ingredients,
    ({ ingredient }) => ingredient.name,
  )
    .map(requirement => ({
      ...requirement,
      shortfall: requirement.ingredient.isTracked
        ? calculateShortfall(requirement.ingredient.stockQty, requirement.qty)
        : 0,
    }))
    .sort((a, b) => Math.sign(b.shortfall) - Math.sign(a.shortfall));
  const subRecipes = expansion.subRecipes.map(({ formula, factor }) => {
    const { recipe } = formula;
    return {
      formula,
      factor,
      isLogged:
        roundDecimal(
          scaleByFactor(recipe, factor).quantity -
            sumLoggedQuantity(logs, recipe.id),
          2,
        ) <= 0,
    };
  });
  return { ...expansion, products, subRecipes, ingredients };
}

interface EarlierPlan {
  day: Day;
  products: PlannedProduct[];
}

/** Returns the latest planned days before `day`. */
export async function readEarlierPlans(
  reader: Reader,
  day: Day,
  limit: number,
): Promise<EarlierPlan[]> {
  const plans: EarlierPlan[] = [];
  while (plans.length < limit) {
    const [item] = await reader.list('planItems', {
      where: { day: { lt: plans.at(-1)?.day ?? day } },
      orderBy: ['day'],
      descending: true,
      limit: 1,
    });
    if (!item) {
      break;
    }
    plans.push({
      day: item.day,
      products: await readPlannedProducts(reader, item.day),
    });
  }
  return plans;
}
