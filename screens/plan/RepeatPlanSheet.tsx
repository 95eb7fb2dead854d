import type { ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import Typography from '../../components/Typography';
import { formatRelativeDay, type Day } from '../../domain/days';
import { repeatPlan } from '../../domain/plan/actions';
import { readEarlierPlans } from '../../domain/plan/queries';
import { useAction } from '../../hooks/useAction';
import { useLimitedQuery } from '../../hooks/useLimitedQuery';

const PAGE_SIZE = 7;

interface RepeatPlanSheetProps {
  day: Day;
  today: Day;
  onClose: () => void;
}

export default function RepeatPlanSheet({
  day,
  today,
  onClose,
}: RepeatPlanSheetProps): ReactElement | null {
  const {
    rows: plans,
    hasMore,
    loadMore,
  } = useLimitedQuery(readEarlierPlans, [day], PAGE_SIZE);
  const runRepeat = useAction(repeatPlan);

  async function repeatDay(sourceDay: Day): Promise<void> {
    if ((await runRepeat(sourceDay, day)).ok) {
      onClose();
    }
  }

  if (!plans) {
    return null;
  }
  return (
    <Sheet title="Repeat an earlier day" onClose={onClose}>
      {plans.length === 0 ? (
        <Typography>No earlier day has a plan yet.</Typography>
      ) : (
        <>
          <RowGroup>
            {plans.map(plan => (
              <ListRow
                key={plan.day}
                title={formatRelativeDay(plan.day, today)}
                caption={plan.products
                  .map(({ recipe }) => recipe.name)
                  .join(', ')}
                onPress={() => repeatDay(plan.day)}
              />
            ))}
          </RowGroup>
          {hasMore && (
            <ActionButton
              label="Show older"
              variant="secondary"
              onPress={loadMore}
            />
          )}
        </>
      )}
      <ActionButton label="Cancel" variant="text" onPress={onClose} />
    </Sheet>
  );
}
