import type { ReactElement } from 'react';
import DeleteButton from '../../components/DeleteButton';
import PromptSheet from '../../components/form/PromptSheet';
import {
  addTask,
  renameTask,
  setTaskActive,
} from '../../domain/checklist/actions';
import {
  SECTION_LABELS,
  type ChecklistSection,
  type ChecklistTask,
} from '../../domain/checklist/records';
import { parseName } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/useServices';

export interface TaskTarget {
  section: ChecklistSection;
  /** Absent when adding a task. */
  task?: ChecklistTask;
}

interface TaskSheetProps extends TaskTarget {
  onClose: () => void;
}

export default function TaskSheet({
  section,
  task,
  onClose,
}: TaskSheetProps): ReactElement {
  const { setToast } = useToast();
  const runAdd = useAction(addTask);
  const runRename = useAction(renameTask);
  const runSetActive = useAction(setTaskActive);

  async function deleteTask({ id, title }: ChecklistTask): Promise<void> {
    if ((await runSetActive(id, false)).ok) {
      onClose();
      setToast({
        message: `Deleted: ${title}`,
        action: { label: 'Undo', onPress: () => runSetActive(id, true) },
      });
    }
  }

  return (
    <PromptSheet<string, unknown>
      title={task ? 'Edit task' : `Add to ${SECTION_LABELS[section]}`}
      field={{ label: 'Task' }}
      initialText={task?.title}
      confirmLabel="Save"
      parse={text => parseName(text, 'Enter the task')}
      submit={title =>
        task ? runRename(task.id, title) : runAdd(section, title)
      }
      extraAction={task && <DeleteButton onPress={() => deleteTask(task)} />}
      onClose={onClose}
    />
  );
}
