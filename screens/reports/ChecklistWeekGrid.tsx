import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import Section from '../../components/Section';
import Typography from '../../components/Typography';
import {
  formatProgress,
  type ChecklistItem,
} from '../../domain/checklist/queries';
import { SECTION_LABELS } from '../../domain/checklist/records';
import { formatDay, formatTime, type Day } from '../../domain/days';
import type { ChecklistWeek } from '../../domain/reports/checklistReport';
import { formatRange } from '../../domain/reports/period';
import { joinDetails } from '../../domain/text';
import { TONES, type Tone } from '../../theme/tones';

/** Seven columns of times fit the narrowest phone only at about the default text size. */
const MAX_CELL_FONT_SCALE = 1.1;

function describeCell(item: ChecklistItem | null | undefined): {
  text: string;
  description: string;
  tone: Tone;
} {
  if (!item) {
    return { text: '', description: 'not due', tone: 'neutral' };
  }
  if (item.doneAt === null) {
    return { text: '×', description: 'not done', tone: 'danger' };
  }
  const time = formatTime(item.doneAt);
  return { text: time, description: `done at ${time}`, tone: 'success' };
}

function renderCell(
  day: Day,
  dayLabel: string,
  item: ChecklistItem | null | undefined,
): ReactElement {
  const { text, description, tone } = describeCell(item);
  return (
    <View
      key={day}
      accessible
      role="img"
      aria-label={`${dayLabel}: ${description}`}
      className={clsx(
        'h-8 flex-1 items-center justify-center rounded',
        TONES[tone].backgroundClass,
      )}
    >
      <Typography
        variant="small"
        color={TONES[tone].color}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        {text}
      </Typography>
    </View>
  );
}

export default function ChecklistWeekGrid({
  week,
  days,
  rows,
  items,
}: ChecklistWeek): ReactElement {
  const columns = days.map(day => ({ day, label: formatDay(day, 'weekday') }));
  return (
    <View className="pb-6">
      <Section
        title={formatRange(week)}
        caption={joinDetails(formatProgress(items), '× means not done')}
      >
        <Card className="gap-3 px-2 py-3">
          <View aria-hidden className="flex-row gap-0.5">
            {days.map(day => (
              <Typography
                key={day}
                variant="small"
                maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                className="flex-1 text-center"
              >
                {`${formatDay(day, 'shortWeekdayName')}\n${formatDay(day, 'dayOfMonth')}`}
              </Typography>
            ))}
          </View>
          {rows.map(({ key, section, title, cells }, rowIndex) => (
            <View key={key} className="gap-1">
              {rows[rowIndex - 1]?.section !== section && (
                <Typography variant="small" color="brand">
                  {SECTION_LABELS[section]}
                </Typography>
              )}
              <Typography variant="label" color="strong">
                {title}
              </Typography>
              <View className="flex-row gap-0.5">
                {columns.map(({ day, label }, index) =>
                  renderCell(day, label, cells[index]),
                )}
              </View>
            </View>
          ))}
        </Card>
      </Section>
    </View>
  );
}
