import type { ReactElement } from 'react';
import DayField from '../../components/fields/DayField';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import Typography from '../../components/Typography';
import ActionButton from '../../components/ActionButton';
import { formatRelativeDay, shiftDay, type Day } from '../../domain/days';
import { repeatPlan } from '../../domain/plan/actions';
import { readEarlierPlans } from '../../domain/plan/queries';
import { useAction } from '../../hooks/useAction';
import { useLiveQuery } from '../../hooks/useLiveQuery';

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
  const plans = useLiveQuery(readEarlierPlans, day);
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
          <DayField
            label="Another day"
            placeholder="Choose a date"
            value={undefined}
            maximumDay={shiftDay(day, -1)}
            onChange={repeatDay}
          />
        </>
      )}
      <ActionButton label="Cancel" variant="text" onPress={onClose} />
    </Sheet>
  );
}
