import type { ReactElement } from 'react';
import CheckboxRow from '../../components/CheckboxRow';
import { tickTask, untickTask } from '../../domain/checklist/actions';
import type { ChecklistItem } from '../../domain/checklist/queries';
import { formatTime } from '../../domain/days';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/useServices';

interface ChecklistItemRowProps {
  item: ChecklistItem;

  isReadOnly: boolean;
  onToggle: () => void;
}

export default function ChecklistItemRow({
  item,
  isReadOnly,
  onToggle,
}: ChecklistItemRowProps): ReactElement {
  const { taskId, day, title, doneAt } = item;
  const { setToast } = useToast();
  const runTick = useAction(tickTask);
  const runUntick = useAction(untickTask);

  async function toggleTick(): Promise<void> {
    onToggle();
    if (doneAt === null) {
      await runTick(taskId, day);
    } else if ((await runUntick(taskId, day)).ok) {
      setToast({
        message: `Unticked: ${title}`,
        action: { label: 'Undo', onPress: () => runTick(taskId, day, doneAt) },
      });
    }
  }

  return (
    <CheckboxRow
      label={title}
      caption={doneAt ? `Done at ${formatTime(doneAt)}` : undefined}
      isChecked={doneAt !== null}
      isReadOnly={isReadOnly}
      onChange={toggleTick}
    />
  );
}
