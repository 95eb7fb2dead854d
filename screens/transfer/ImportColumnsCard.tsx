import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import Disclosure from '../../components/Disclosure';
import FieldFrame from '../../components/fields/FieldFrame';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import { toOptions, toUnitOptions } from '../../components/options';
import SegmentedControl from '../../components/SegmentedControl';
import Separator from '../../components/Separator';
import Sheet from '../../components/Sheet';
import Typography from '../../components/Typography';
import {
  FIELD_LABELS,
  type ImportField,
} from '../../domain/import/ingredients/fields';
import {
  lacksUnit,
  type ImportRequest,
} from '../../domain/import/ingredients/previewImport';
import {
  assignColumn,
  type SheetColumn,
} from '../../domain/import/ingredients/columns';
import {
  formatCount,
  joinDetails,
  MAX_NAME_LENGTH,
  truncateText,
} from '../../domain/text';
import { UNITS } from '../../domain/units';
import ImportQuantityChoice from './ImportQuantityChoice';
import type { ImportPreview } from './useIngredientImport';

const DEFAULT_UNIT_LABEL = 'Unit for rows without one';
const ASSIGNMENT_LABELS = { ...FIELD_LABELS, none: 'Left out' };

interface ImportColumnsCardProps {
  preview: ImportPreview;
  onChangeRequest: (request: ImportRequest) => void;
}

function summarizeColumns(columns: SheetColumn[]): string {
  const labels = columns.flatMap(({ field }) =>
    field ? FIELD_LABELS[field] : [],
  );
  const unusedCount = columns.filter(
    ({ field, example, isPackCount }) => !field && !isPackCount && example,
  ).length;
  return joinDetails(
    labels.join(', '),
    unusedCount > 0 && `${unusedCount} left out`,
  );
}

export default function ImportColumnsCard({
  preview: { sourceName, request, rows },
  onChangeRequest,
}: ImportColumnsCardProps): ReactElement {
  const { sheet, defaultUnit } = request;
  const [openIndex, setOpenIndex] = useState(-1);
  const openColumn = sheet.columns[openIndex];
  const needsAssignment =
    sheet.headerWidth === 0 ||
    !sheet.columns.some(({ field }) => field === 'name');
  const closeSheet = (): void => setOpenIndex(-1);
  const setColumns = (columns: SheetColumn[]): void =>
    onChangeRequest({ ...request, sheet: { ...sheet, columns } });

  function assignField(field: ImportField | 'none'): void {
    const columns = assignColumn(
      sheet.columns,
      openIndex,
      field === 'none' ? null : field,
    );
    closeSheet();
    setColumns(columns);
  }

  return (
    <Card className="gap-3 p-4">
      <Typography variant="emphasis">
        {joinDetails(sourceName, formatCount(rows.length, 'row'))}
      </Typography>
      {needsAssignment && (
        <Notice
          tone="warning"
          message="The headings weren't recognised. Tap each column to say what it holds."
        />
      )}
      <Disclosure
        label="Columns"
        caption={summarizeColumns(sheet.columns)}
        mustExpand={needsAssignment}
      >
        <View>
          {sheet.columns.map(
            ({ label, example, field, isPackCount }, index) =>
              (field || example !== '') && (
                <View key={index}>
                  <Separator />
                  <ListRow
                    title={label}
                    caption={truncateText(example, MAX_NAME_LENGTH)}
                    badge={
                      <Badge
                        label={
                          isPackCount
                            ? 'Items in pack'
                            : ASSIGNMENT_LABELS[field ?? 'none']
                        }
                        tone={field || isPackCount ? 'brand' : 'neutral'}
                      />
                    }
                    onPress={() => setOpenIndex(index)}
                  />
                </View>
              ),
          )}
        </View>
      </Disclosure>
      <ImportQuantityChoice columns={sheet.columns} onChange={setColumns} />
      {(defaultUnit !== null || rows.some(lacksUnit)) && (
        <FieldFrame label={DEFAULT_UNIT_LABEL}>
          <SegmentedControl
            label={DEFAULT_UNIT_LABEL}
            options={toUnitOptions(UNITS)}
            value={defaultUnit}
            onChange={unit =>
              onChangeRequest({ ...request, defaultUnit: unit })
            }
          />
        </FieldFrame>
      )}
      {openColumn && (
        <Sheet title={openColumn.label} onClose={closeSheet}>
          <ChipGroup
            label="This column holds"
            options={toOptions(ASSIGNMENT_LABELS)}
            value={openColumn.field ?? 'none'}
            onChange={assignField}
          />
          <ActionButton label="Cancel" variant="text" onPress={closeSheet} />
        </Sheet>
      )}
    </Card>
  );
}
