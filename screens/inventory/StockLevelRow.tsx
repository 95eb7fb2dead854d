import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import { formatAmount } from '../../domain/amounts';
import type { Ingredient } from '../../domain/ingredients/records';
import { isLowStock } from '../../domain/stock/levels';
import type { Navigation } from '../../navigation/types';

interface StockLevelRowProps {
  ingredient: Ingredient;
}

function StockLevelRow({ ingredient }: StockLevelRowProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { id, name, unit, stockQty, minQty, isTracked } = ingredient;
  const minimumText =
    minQty > 0 ? `Minimum ${formatAmount(minQty, unit)}` : 'No minimum';
  const isLow = isLowStock(ingredient);
  return (
    <ListRow
      icon={isLow ? TriangleAlert : name}
      tone={isLow ? 'danger' : 'neutral'}
      title={name}
      caption={isTracked ? minimumText : 'Stock not tracked'}
      value={isTracked ? formatAmount(stockQty, unit) : undefined}
      valueColor={isLow ? 'danger' : undefined}
      badge={isLow && <Badge label="Low" tone="danger" />}
      onPress={() =>
        navigation.navigate('IngredientEdit', { ingredientId: id })
      }
    />
  );
}

export default memo(StockLevelRow);
