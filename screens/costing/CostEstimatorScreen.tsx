import { useState, type ReactElement } from 'react';
import Screen from '../../components/Screen';
import {
  createEstimateForm,
  toEstimateForm,
} from '../../domain/costing/estimateForm';
import { readSavedEstimate } from '../../domain/costing/queries';
import { readRecipes } from '../../domain/recipes/queries';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSettings } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/types';
import NoRecipesMessage from '../recipes/NoRecipesMessage';
import Estimator from './Estimator';

export default function CostEstimatorScreen({
  route,
}: RouteProps<'CostEstimator'>): ReactElement {
  const { defaultMarginPct } = useSettings();
  const [estimateId, setEstimateId] = useState<string | null>(null);
  const recipes = useLiveQuery(readRecipes);
  const saved = useLiveQuery(readSavedEstimate, estimateId) ?? null;
  if (!recipes?.length) {
    return (
      <Screen title="Cost Estimator">
        {recipes && (
          <NoRecipesMessage message="Write a recipe and price its ingredients to see what it costs." />
        )}
      </Screen>
    );
  }
  return (
    <Estimator
      // Every save gives the items new ids, so opening or updating an estimate resets the form.
      key={saved?.items[0]?.id}
      recipes={recipes}
      saved={saved}
      defaultValues={
        saved
          ? toEstimateForm(saved)
          : createEstimateForm(
              defaultMarginPct,
              recipes.find(({ id }) => id === route.params?.recipeId),
              route.params?.scale,
            )
      }
      onOpenEstimate={setEstimateId}
    />
  );
}
