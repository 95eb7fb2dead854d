import type { ReactElement } from 'react';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import {
  describeDifferences,
  describeNewIngredient,
} from '../../domain/import/ingredients/differences';
import {
  describeProblem,
  type PreviewRow,
} from '../../domain/import/ingredients/previewImport';
import { useSettings } from '../../hooks/useServices';
import { ROW_STATUS_BADGES } from './rowStatuses';

interface ImportRowProps {
  row: PreviewRow;
  onPress: () => void;
}

export default function ImportRow({
  row,
  onPress,
}: ImportRowProps): ReactElement {
  const { currencySymbol } = useSettings();
  return (
    <Touchable
      role="button"
      onPress={onPress}
      className="min-h-[72px] justify-center gap-1 py-3 active:opacity-60"
    >
      <View className="flex-row items-center gap-3">
        <Typography variant="emphasis" numberOfLines={3} className="flex-1">
          {'values' in row ? row.values.name : row.fields.name || 'No name'}
        </Typography>
        <Badge {...ROW_STATUS_BADGES[row.status]} />
      </View>
      {row.status === 'new' && (
        <Typography variant="caption">
          {describeNewIngredient(row.values, currencySymbol)}
        </Typography>
      )}
      {row.status === 'changed' &&
        describeDifferences(row.stored, row.values, currencySymbol).map(
          ({ label, before, after }) => (
            <Typography key={label} variant="caption">
              {label}: {before} →{' '}
              <Typography variant="label" color="strong">
                {after}
              </Typography>
            </Typography>
          ),
        )}
      {row.status === 'problem' && (
        <>
          <Typography variant="caption" color="danger" numberOfLines={5}>
            {describeProblem(row.problem)}
          </Typography>
          <Typography variant="label" color="brand">
            Fix row {row.rowNumber}
          </Typography>
        </>
      )}
    </Touchable>
  );
}
