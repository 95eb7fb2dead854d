import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import EmptyMessage from '../../components/EmptyMessage';
import ListRow from '../../components/ListRow';
import MoveButtons from '../../components/MoveButtons';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import Typography from '../../components/Typography';
import { moveTask } from '../../domain/checklist/actions';
import { readActiveTasks } from '../../domain/checklist/queries';
import { SECTION_LABELS, SECTIONS } from '../../domain/checklist/records';
import { useAction } from '../../hooks/useAction';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import TaskSheet, { type TaskTarget } from './TaskSheet';

export default function ChecklistTasksScreen(): ReactElement {
  const tasks = useLiveQuery(readActiveTasks);
  const runMove = useAction(moveTask);
  const [target, setTarget] = useState<TaskTarget | null>(null);
  return (
    <Screen title="Checklist Tasks">
      {tasks && (
        <ScrollContent>
          {tasks.length === 0 ? (
            <EmptyMessage
              icon={Repeat}
              title="Tasks repeat each day"
              message="Add a task once, and it is there to tick every day."
            />
          ) : (
            <Typography variant="caption">
              Tap a task to rename or delete it. Past days keep their tasks.
            </Typography>
          )}
          {SECTIONS.map(section => (
            <View
              key={section}
              role="group"
              aria-label={SECTION_LABELS[section]}
            >
              <Section title={SECTION_LABELS[section]}>
                <RowGroup>
                  {tasks
                    .filter(task => task.section === section)
                    .map((task, index, sectionTasks) => (
                      <ListRow
                        key={task.id}
                        title={task.title}
                        onPress={() => setTarget({ section, task })}
                        accessory={
                          <MoveButtons
                            itemName={task.title}
                            isFirst={index === 0}
                            isLast={index === sectionTasks.length - 1}
                            onMove={offset => runMove(task.id, section, offset)}
                          />
                        }
                      />
                    ))}
                </RowGroup>
                <ActionButton
                  label="Add task"
                  icon={Plus}
                  variant="secondary"
                  onPress={() => setTarget({ section })}
                />
              </Section>
            </View>
          ))}
        </ScrollContent>
      )}
      {target && <TaskSheet {...target} onClose={() => setTarget(null)} />}
    </Screen>
  );
}
