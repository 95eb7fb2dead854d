import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BookOpen from 'lucide-react-native/icons/book-open';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Wheat from 'lucide-react-native/icons/wheat';
import { useState, type ReactElement } from 'react';
import ListRow from '../../components/ListRow';
import { toOptions } from '../../components/options';
import ProgressSummary from '../../components/ProgressSummary';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import {
  createExportFile,
  type ExportKind,
} from '../../domain/export/createExportFile';
import type { DecimalMark } from '../../domain/numbers/parseNumber';
import { formatCount } from '../../domain/text';
import { useLazyQuery } from '../../hooks/useLazyQuery';
import { useProgressTask } from '../../hooks/useProgressTask';
import { useDevice, useToast } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';

interface ExportOption {
  kind: ExportKind;
  title: string;
  caption: string;
  icon: LucideIcon;
}

const EXPORT_OPTIONS: ExportOption[] = [
  {
    kind: 'inventory',
    title: 'Inventory',
    caption: 'Edit it and import it back',
    icon: Wheat,
  },
  {
    kind: 'recipes',
    title: 'Recipes',
    caption: 'Every line of every recipe',
    icon: BookOpen,
  },
  {
    kind: 'production-log',
    title: 'Production log',
    caption: 'Every batch and its baker',
    icon: NotebookPen,
  },
  {
    kind: 'stock-history',
    title: 'Stock history',
    caption: 'Deliveries, use and waste',
    icon: ArrowUpDown,
  },
  {
    kind: 'checklist',
    title: 'Checklist records',
    caption: 'Done and missed, by day',
    icon: ListChecks,
  },
];
const DECIMAL_MARK_OPTIONS = toOptions<DecimalMark>({
  '.': 'Point: 1.5',
  ',': 'Comma: 1,5',
});

export default function ExportScreen(): ReactElement {
  const device = useDevice();
  const { today } = useToday();
  const { setToast } = useToast();
  const { progress, runTask } = useProgressTask();
  const loadExportFile = useLazyQuery(createExportFile);
  const [decimalMark, setDecimalMark] = useState<DecimalMark>('.');

  function saveExport(kind: ExportKind): void {
    runTask("Couldn't save the file — try again", async reportProgress => {
      setToast(null);
      const output = await loadExportFile(kind, {
        today,
        decimalMark,
        reportProgress,
      });
      if (!output) {
        return;
      }
      const { rowCount, ...file } = output;
      if ((await device.saveFile(file)) === 'saved') {
        setToast({
          message: `File saved, with ${formatCount(rowCount, 'row')}`,
        });
      }
    });
  }

  return (
    <Screen
      title="Export"
      footer={
        progress !== null && (
          <ProgressSummary label="Making the file…" fraction={progress} />
        )
      }
    >
      <ScrollContent>
        <Section
          title="Decimal mark"
          caption="Choose the one that your spreadsheet uses."
        >
          <SegmentedControl
            label="Decimal mark"
            options={DECIMAL_MARK_OPTIONS}
            value={decimalMark}
            onChange={setDecimalMark}
          />
        </Section>
        <Section title="Save as CSV">
          <RowGroup>
            {EXPORT_OPTIONS.map(({ kind, ...rowProps }) => (
              <ListRow
                key={kind}
                {...rowProps}
                onPress={() => saveExport(kind)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
