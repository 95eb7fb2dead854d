import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import { formatServings } from '../../domain/amounts';
import { readUnfinishedWork } from '../../domain/drafts/unfinishedWork';
import { formatCount, joinDetails } from '../../domain/text';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { Navigation } from '../../navigation/types';

const BULK_ENTRY_ROUTES = {
  delivery: { route: 'Delivery', icon: Truck },
  stocktake: { route: 'Stocktake', icon: ClipboardList },
} as const;

export default function UnfinishedSection(): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const work = useLiveQuery(readUnfinishedWork);
  if (!work || Object.values(work).flat().length === 0) {
    return null;
  }
  return (
    <Section title="In progress">
      <RowGroup>
        {work.weighOuts.map(({ recipe, scale }) => (
          <ListRow
            key={recipe.id}
            icon={Scale}
            title={recipe.name}
            caption={joinDetails(
              'Weighing out',
              formatServings(scale.quantity, recipe.yieldLabel),
            )}
            onPress={() =>
              navigation.navigate('WeighOut', { recipeId: recipe.id, scale })
            }
          />
        ))}
        {work.bulkEntries.map(({ kind, itemCount }) => {
          const { route, icon } = BULK_ENTRY_ROUTES[kind];
          return (
            <ListRow
              key={kind}
              icon={icon}
              title={`Unfinished ${kind}`}
              caption={`${formatCount(itemCount, 'item')}, not saved yet`}
              onPress={() => navigation.navigate(route)}
            />
          );
        })}
        {work.recipeEdits.map(({ recipeId, draftKey, name }) => (
          <ListRow
            key={`edit:${draftKey}`}
            icon={Pencil}
            title="Unfinished recipe"
            caption={joinDetails(name, 'not saved yet')}
            onPress={() =>
              navigation.navigate('RecipeEdit', { recipeId, draftKey })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
