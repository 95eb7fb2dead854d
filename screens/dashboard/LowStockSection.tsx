import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import ButtonRow from '../../components/ButtonRow';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import { readLowStock } from '../../domain/ingredients/queries';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { Navigation } from '../../navigation/types';
import StockLevelRow from '../inventory/StockLevelRow';

const MAX_ROW_COUNT = 10;

export default function LowStockSection(): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const lowStock = useLiveQuery(readLowStock);
  if (!lowStock) {
    return null;
  }
  const { ingredients, isInventoryEmpty } = lowStock;
  return (
    <Section title="Low stock">
      <RowGroup>
        {ingredients.length === 0 && (
          <ListRow
            icon={CircleCheck}
            tone="success"
            title="All stock above minimum"
            caption={isInventoryEmpty ? 'Add your first ingredient' : undefined}
            onPress={() => navigation.navigate('InventoryList')}
          />
        )}
        {ingredients.slice(0, MAX_ROW_COUNT).map(ingredient => (
          <StockLevelRow key={ingredient.id} ingredient={ingredient} />
        ))}
        {ingredients.length > MAX_ROW_COUNT && (
          <ActionButton
            label={`See all ${ingredients.length}`}
            variant="text"
            onPress={() =>
              navigation.navigate('InventoryList', { isLowOnly: true })
            }
          />
        )}
      </RowGroup>
      {ingredients.length > 0 && (
        <ButtonRow>
          <ActionButton
            label="What to order"
            variant="secondary"
            onPress={() => navigation.navigate('OrderList')}
          />
          <ActionButton
            label="Enter delivery"
            variant="secondary"
            onPress={() => navigation.navigate('Delivery')}
          />
        </ButtonRow>
      )}
    </Section>
  );
}
