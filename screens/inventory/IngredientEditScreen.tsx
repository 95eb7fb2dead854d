import type { ReactElement } from 'react';
import Screen from '../../components/Screen';
import { readIngredient } from '../../domain/ingredients/queries';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { RouteProps } from '../../navigation/types';
import IngredientEditor from './IngredientEditor';

export default function IngredientEditScreen({
  route,
}: RouteProps<'IngredientEdit'>): ReactElement {
  const ingredient = useLiveQuery(readIngredient, route.params?.ingredientId);
  if (!route.params) {
    return <IngredientEditor title="New ingredient" ingredient={null} />;
  }
  const title = 'Edit ingredient';
  return ingredient ? (
    <IngredientEditor title={title} ingredient={ingredient} />
  ) : (
    <Screen title={title} />
  );
}
