import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import ProgressBar from '../../components/charts/ProgressBar';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import {
  countDone,
  formatProgress,
  readChecklist,
} from '../../domain/checklist/queries';
import type { Day } from '../../domain/days';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { Navigation } from '../../navigation/types';

interface ChecklistCardProps {
  today: Day;
}

export default function ChecklistCard({
  today,
}: ChecklistCardProps): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const items = useLiveQuery(readChecklist, today, today);
  if (!items) {
    return null;
  }
  return (
    <Section title="Today's checklist">
      <RowGroup>
        <ListRow
          icon={ListChecks}
          tone="success"
          title={formatProgress(items)}
          onPress={() => navigation.navigate('Checklist')}
        >
          <View className="pt-1">
            <ProgressBar fraction={countDone(items) / items.length} />
          </View>
        </ListRow>
      </RowGroup>
    </Section>
  );
}
