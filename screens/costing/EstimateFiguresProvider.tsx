import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { getDistinct } from '../../domain/collections';
import {
  calculateEstimateCosts,
  type EstimateCosts,
} from '../../domain/costing/calculateEstimate';
import {
  parseEstimateSections,
  type EstimateForm,
} from '../../domain/costing/estimateForm';
import { readRecipeGraph, type RecipeGraph } from '../../domain/recipes/graph';
import { useLiveQuery } from '../../hooks/useLiveQuery';

export interface EstimateFigures {
  graph: RecipeGraph;
  costs: EstimateCosts;
  /** If false, `costs` leaves the overheads out and its total must not be shown. */
  hasValidOverheads: boolean;
  /** Null while the margin or an overhead is invalid, when no price can be shown. */
  marginPct: number | null;
}

const EstimateFiguresContext = createContext<EstimateFigures | null>(null);

/** Returns the form's figures at today's prices, or null until every product is valid. */
export function useEstimateFigures(): EstimateFigures | null {
  return useContext(EstimateFiguresContext);
}

function calculateFigures(
  form: EstimateForm,
  graph: RecipeGraph | undefined,
): EstimateFigures | null {
  const { products, overheads, marginPct } = parseEstimateSections(form);
  // `graph` lags behind a newly chosen recipe until it has been read.
  if (
    !graph ||
    !products.ok ||
    !products.value.every(({ recipeId }) => graph.formulas.has(recipeId))
  ) {
    return null;
  }
  return {
    graph,
    costs: calculateEstimateCosts(
      graph,
      products.value,
      overheads.ok ? overheads.value : [],
    ),
    hasValidOverheads: overheads.ok,
    marginPct: overheads.ok && marginPct.ok ? marginPct.value : null,
  };
}

export default function EstimateFiguresProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { control } = useFormContext<EstimateForm>();
  const values = useWatch({
    control,
    name: ['products', 'overheads', 'marginPct', 'storedMarginPct'],
  });
  const form = useMemo((): EstimateForm => {
    const [products, overheads, marginPct, storedMarginPct] = values;
    return { products, overheads, marginPct, storedMarginPct };
  }, [values]);
  const graph = useLiveQuery(
    readRecipeGraph,
    getDistinct(form.products.map(({ recipeId }) => recipeId)),
  );
  const figures = useMemo(() => calculateFigures(form, graph), [form, graph]);
  return (
    <EstimateFiguresContext value={figures}>{children}</EstimateFiguresContext>
  );
}
