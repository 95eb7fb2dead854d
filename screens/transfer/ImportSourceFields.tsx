import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import Card from '../../components/Card';
import TextField from '../../components/fields/TextField';
import Notice from '../../components/Notice';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import Typography from '../../components/Typography';
import { FILE_LIMIT_TEXT } from '../../domain/import/limits';

interface ImportSourceFieldsProps {
  pastedText: string;
  refusal: string | null;
  onChangeText: (text: string) => void;
  onPickFile: () => void;
}

export default function ImportSourceFields({
  pastedText,
  refusal,
  onChangeText,
  onPickFile,
}: ImportSourceFieldsProps): ReactElement {
  return (
    <ScrollContent>
      <Typography>
        Bring in your stock list or a supplier's price list. You see every
        change before it is saved.
      </Typography>
      <Card>
        <Section
          title="From a file"
          caption={`Excel (.xlsx), CSV or TSV.\nUp to ${FILE_LIMIT_TEXT}.`}
        >
          <ActionButton
            label="Choose file"
            icon={FolderOpen}
            variant={pastedText === '' ? 'primary' : 'secondary'}
            onPress={onPickFile}
          />
        </Section>
      </Card>
      {refusal !== null && <Notice tone="danger" message={refusal} />}
      <TextField
        label="Or paste cells"
        hint="Copy them from a spreadsheet, with their headings."
        placeholder={'Name, Unit, Stock, Price\nBread flour, kg, 50, 0.92'}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={pastedText}
        onChangeText={onChangeText}
      />
    </ScrollContent>
  );
}
