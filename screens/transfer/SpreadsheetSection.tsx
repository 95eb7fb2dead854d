import { useNavigation } from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import type { ReactElement } from 'react';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import type { Navigation } from '../../navigation/types';

export default function SpreadsheetSection(): ReactElement {
  const navigation = useNavigation<Navigation>();
  return (
    <Section title="Spreadsheets">
      <RowGroup>
        <ListRow
          icon={FileInput}
          title="Import ingredients"
          caption="A stock list or a price list"
          onPress={() => navigation.navigate('ImportIngredients')}
        />
        <ListRow
          icon={FileOutput}
          title="Export"
          caption="Your books as CSV files"
          onPress={() => navigation.navigate('Export')}
        />
      </RowGroup>
    </Section>
  );
}
