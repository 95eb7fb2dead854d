import type { ReactElement } from 'react';
import Screen from '../../../components/Screen';
import { readRecipeDetail } from '../../../domain/recipes/queries';
import { readWeighOut } from '../../../domain/recipes/weighOut';
import { useInitialQuery } from '../../../hooks/useInitialQuery';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import type { RouteProps } from '../../../navigation/types';
import RecipeScaler from './RecipeScaler';
import ScaleProvider from './ScaleProvider';

export default function RecipeScalerScreen({
  route,
}: RouteProps<'RecipeDetail'>): ReactElement {
  const { recipeId } = route.params;
  const detail = useLiveQuery(readRecipeDetail, recipeId);
  const weighOut = useInitialQuery(readWeighOut, recipeId);
  if (!detail || weighOut === undefined) {
    return <Screen title="Recipe" />;
  }
  return (
    <ScaleProvider formula={detail.formula} initialScale={weighOut?.scale}>
      <RecipeScaler detail={detail} />
    </ScaleProvider>
  );
}
