import type { ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import Typography from '../../components/Typography';
import {
  isImportable,
  type PreviewRow,
} from '../../domain/import/ingredients/previewImport';
import { formatCount } from '../../domain/text';

interface ImportButtonProps {
  rows: PreviewRow[];
  onPress: () => void;
}

export default function ImportButton({
  rows,
  onPress,
}: ImportButtonProps): ReactElement {
  const importCount = rows.filter(isImportable).length;
  const problemCount = rows.filter(row => row.status === 'problem').length;
  return (
    <>
      {problemCount > 0 && (
        <Typography variant="caption" className="text-center">
          {formatCount(problemCount, 'row')} with a problem will be left out
        </Typography>
      )}
      <ActionButton
        label={
          importCount > 0
            ? `Import ${formatCount(importCount, 'ingredient')}`
            : 'Nothing to import'
        }
        disabled={importCount === 0}
        onPress={onPress}
      />
    </>
  );
}
