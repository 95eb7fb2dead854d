import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Screen from '../../components/Screen';
import { readRecipeDetail } from '../../domain/recipes/queries';
import { canResumeWeighOut, readWeighOut } from '../../domain/recipes/weighOut';
import { useInitialQuery } from '../../hooks/useInitialQuery';
import { useDevice } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/types';
import WeighOutList from './WeighOutList';

export default function WeighOutScreen({
  route,
}: RouteProps<'WeighOut'>): ReactElement {
  const { recipeId, scale } = route.params;
  const detail = useInitialQuery(readRecipeDetail, recipeId);
  const stored = useInitialQuery(readWeighOut, recipeId);
  useFocusEffect(useDevice().keepScreenAwake);

  if (!detail || stored === undefined) {
    return <Screen title="Weigh-out" />;
  }
  return (
    <WeighOutList
      detail={detail}
      scale={scale}
      initialTickedIds={
        stored && canResumeWeighOut(stored, scale) ? stored.tickedLineIds : []
      }
    />
  );
}
