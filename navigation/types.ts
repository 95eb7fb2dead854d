import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Day } from '../domain/days';
import type { RecipeForm } from '../domain/recipes/recipeForm';
import type { Scale } from '../domain/recipes/scale';
import type { BulkEntries } from '../domain/stock/bulkEntry';

export type Routes = {
  Dashboard: undefined;
  RecipeList: undefined;
  RecipeDetail: { recipeId: string };
  /** `draft` prefills a new recipe that was duplicated or pasted; `draftKey` resumes a stored draft. */
  RecipeEdit:
    { recipeId?: string; draft?: RecipeForm; draftKey?: string } | undefined;
  WeighOut: { recipeId: string; scale: Scale };
  InventoryList: { isLowOnly: boolean } | undefined;
  IngredientEdit: { ingredientId: string } | undefined;
  StockHistory: { ingredientId: string };
  PriceHistory: { ingredientId: string };
  Delivery: { prefill: BulkEntries } | undefined;
  Stocktake: undefined;
  OrderList: undefined;
  DayPlan: undefined;
  ProductionLog: undefined;
  LogEdit:
    | { logId?: string; recipeId?: string; scale?: Scale; producedOn?: Day }
    | undefined;
  CostEstimator: { recipeId: string; scale: Scale } | undefined;
  Margins: undefined;
  PriceImpact: { ingredientIds: string[] };
  Reports: undefined;
  Checklist: undefined;
  ChecklistTasks: undefined;
  Settings: undefined;
  ImportIngredients: undefined;
  PasteRecipe: undefined;
  Export: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
export type Navigation = NativeStackNavigationProp<Routes>;
