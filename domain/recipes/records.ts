import * as v from 'valibot';
import * as column from '../storage/columns';

export const recipeSchema = v.object({
  id: column.id,
  name: column.name,
  yieldServings: column.positive,
  yieldLabel: column.label,
  notes: column.notes,
  /** The stated output of one batch, for use as a sub-recipe. */
  outputQty: v.nullable(column.positive),
  outputUnit: v.nullable(column.unit),
  /** Excludes the recipe's flour from the prefermented flour of its parents. */
  isUnfermented: v.boolean(),
  /** Price of one serving. */
  sellingPrice: v.nullable(column.positive),
  /** Denormalized, so that the recipe list reads no lines. */
  lineCount: column.index,
  createdAt: column.timestamp,
  updatedAt: column.timestamp,
});

/** Exactly one of `ingredientId`, `subRecipeId` and `freeName` is set. */
export const recipeLineSchema = v.object({
  id: column.id,
  recipeId: column.id,
  ingredientId: v.nullable(column.id),
  subRecipeId: v.nullable(column.id),
  freeName: v.nullable(column.name),
  qty: column.positive,
  unit: column.unit,
  /** Set when `qty` was entered as a percent of the flour. */
  flourPercent: v.nullable(column.positive),
  /** The heading that the line stands under, or an empty string. */
  heading: column.label,
  position: column.index,
});

export type Recipe = v.InferOutput<typeof recipeSchema>;
export type RecipeLine = v.InferOutput<typeof recipeLineSchema>;

export const RECIPE_DELETED_MESSAGE = 'This recipe has been deleted';
