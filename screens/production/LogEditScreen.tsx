import type { ReactElement } from 'react';
import Screen from '../../components/Screen';
import { createLogForm, toLogForm } from '../../domain/production/logForm';
import { readLog } from '../../domain/production/queries';
import { readRecipes } from '../../domain/recipes/queries';
import { useInitialQuery } from '../../hooks/useInitialQuery';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useToday } from '../../hooks/useToday';
import type { RouteProps } from '../../navigation/types';
import LogEditor from './LogEditor';

export default function LogEditScreen({
  route,
}: RouteProps<'LogEdit'>): ReactElement {
  const { today } = useToday();
  const { logId, recipeId, scale, producedOn = today } = route.params ?? {};
  const log = useInitialQuery(readLog, logId);
  const recipes = useLiveQuery(readRecipes);
  const title = logId ? 'Edit batch' : 'Log Batch';
  if (!recipes || (logId && !log)) {
    return <Screen title={title} />;
  }
  const defaultValues = log
    ? toLogForm(log)
    : createLogForm(
        producedOn,
        recipes.find(({ id }) => id === recipeId),
        scale,
      );
  return (
    <LogEditor
      title={title}
      logId={logId}
      recipes={recipes}
      today={today}
      defaultValues={defaultValues}
    />
  );
}
