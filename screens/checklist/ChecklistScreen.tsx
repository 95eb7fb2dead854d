import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import Badge from '../../components/Badge';
import DayStepper from '../../components/DayStepper';
import EmptyMessage from '../../components/EmptyMessage';
import ProgressSummary from '../../components/ProgressSummary';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import {
  countDone,
  formatProgress,
  readChecklist,
} from '../../domain/checklist/queries';
import { SECTION_LABELS, SECTIONS } from '../../domain/checklist/records';
import type { Day } from '../../domain/days';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useToday } from '../../hooks/useToday';
import type { RouteProps } from '../../navigation/types';
import ChecklistItemRow from './ChecklistItemRow';

export default function ChecklistScreen({
  navigation,
}: RouteProps<'Checklist'>): ReactElement {
  const { today, refreshToday } = useToday();
  // Null follows the current day across midnight.
  const [pastDay, setPastDay] = useState<Day | null>(null);
  const isPast = pastDay !== null && pastDay < today;
  const day = isPast ? pastDay : today;
  const items = useLiveQuery(readChecklist, day, today);
  const openTasks = (): void => navigation.navigate('ChecklistTasks');

  return (
    <Screen
      title="Checklist"
      actions={
        <ActionButton label="Edit tasks" variant="text" onPress={openTasks} />
      }
    >
      <ScrollContent>
        <DayStepper
          day={day}
          today={today}
          maximumDay={today}
          onChange={newDay => setPastDay(newDay < today ? newDay : null)}
        />
        {items?.length === 0 &&
          (isPast ? (
            <EmptyMessage
              icon={ListChecks}
              title="No tasks that day"
              message="A past day shows the tasks it had at the time."
            >
              <ActionButton
                label="Back to today"
                onPress={() => setPastDay(null)}
              />
            </EmptyMessage>
          ) : (
            <EmptyMessage
              icon={ListChecks}
              title="No tasks yet"
              message="List your morning prep, midday and closing tasks once, then tick them off each day."
            >
              <ActionButton label="Add tasks" onPress={openTasks} />
            </EmptyMessage>
          ))}
        {items && items.length > 0 && (
          <>
            <ProgressSummary
              label={formatProgress(items)}
              fraction={countDone(items) / items.length}
            >
              {isPast && <Badge label="Read-only" />}
            </ProgressSummary>
            {SECTIONS.map(section => {
              const sectionItems = items.filter(
                item => item.section === section,
              );
              return (
                <Section
                  key={section}
                  title={SECTION_LABELS[section]}
                  caption={sectionItems.length === 0 ? 'No tasks' : undefined}
                >
                  <RowGroup>
                    {sectionItems.map(item => (
                      <ChecklistItemRow
                        key={item.taskId}
                        item={item}
                        isReadOnly={isPast}
                        onToggle={refreshToday}
                      />
                    ))}
                  </RowGroup>
                </Section>
              );
            })}
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
