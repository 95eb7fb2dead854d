import * as v from 'valibot';
import { ALLERGENS } from '../allergens';
import * as column from '../storage/columns';

export const ingredientSchema = v.object({
  id: column.id,
  name: column.name,
  unit: column.unit,
  stockQty: column.nonNegative,
  minQty: column.nonNegative,
  unitPrice: v.nullable(column.nonNegative),
  priceUnit: v.nullable(column.unit),
  packName: column.label,
  packQty: v.nullable(column.positive),
  packUnit: v.nullable(column.unit),
  /** When set, `unitPrice` is `packPrice / packQty` per `packUnit`. */
  packPrice: v.nullable(column.nonNegative),
  supplier: column.label,
  /** False for what never runs out, such as tap water: it is not deducted, flagged or ordered. */
  isTracked: v.boolean(),
  /** How baker's percent counts the ingredient. Null until the user has said. */
  role: v.nullable(v.picklist(['other', 'flour', 'liquid'])),
  /** Null means not checked; an empty list means checked, with none found. */
  allergens: v.nullable(v.array(v.picklist(ALLERGENS))),
  /** `sequence` of the latest stock adjustment, or 0. */
  lastSequence: column.index,
  /** The latest stock count supersedes adjustments up to this `sequence`. */
  countedSequence: column.index,
  createdAt: column.timestamp,
  updatedAt: column.timestamp,
});

/** Names the stock adjustments of a deleted ingredient, which past reports still count. */
export const deletedIngredientSchema = v.pick(ingredientSchema, [
  'id',
  'name',
  'unit',
]);

export const priceChangeSchema = v.object({
  id: column.id,
  ingredientId: column.id,
  unitPrice: v.nullable(column.nonNegative),
  priceUnit: v.nullable(column.unit),
  at: column.timestamp,
});

export type Ingredient = v.InferOutput<typeof ingredientSchema>;
export type IngredientRole = NonNullable<Ingredient['role']>;
export type PriceChange = v.InferOutput<typeof priceChangeSchema>;

export const INGREDIENT_DELETED_MESSAGE = 'This ingredient has been deleted';
