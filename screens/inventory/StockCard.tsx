import { useNavigation } from '@react-navigation/native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Badge from '../../components/Badge';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Separator from '../../components/Separator';
import Typography from '../../components/Typography';
import { formatAmount } from '../../domain/amounts';
import type { IngredientForm } from '../../domain/ingredients/ingredientForm';
import type { Ingredient } from '../../domain/ingredients/records';
import { isLowStock } from '../../domain/stock/levels';
import type { Navigation } from '../../navigation/types';
import AdjustStockSheet, { type AdjustDirection } from './AdjustStockSheet';

interface StockCardProps {
  ingredient: Ingredient;
}

export default function StockCard({
  ingredient,
}: StockCardProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const [direction, setDirection] = useState<AdjustDirection | null>(null);
  const params = { ingredientId: ingredient.id };
  const { getFieldState, setError } = useFormContext<IngredientForm>();

  // An adjustment resets the stock field, which would discard a typed count.
  function openAdjustment(newDirection: AdjustDirection): void {
    if (getFieldState('stockQty').isDirty) {
      setError('stockQty', { message: 'Save this count before adjusting' });
    } else {
      setDirection(newDirection);
    }
  }

  const priceHistoryButton = (
    <ActionButton
      label="Price history"
      variant="text"
      onPress={() => navigation.navigate('PriceHistory', params)}
    />
  );
  if (!ingredient.isTracked) {
    return (
      <Card className="pl-4">
        <ListRow title="Stock not tracked" accessory={priceHistoryButton} />
      </Card>
    );
  }
  return (
    <Card className="px-4 pt-4">
      <View className="flex-row items-center gap-2 pb-4">
        <IconButton
          label="Remove stock"
          icon={Minus}
          tone="brand"
          onPress={() => openAdjustment('remove')}
        />
        <View className="flex-1 items-center">
          <Typography variant="figure" className="text-center">
            {formatAmount(ingredient.stockQty, ingredient.unit)}
          </Typography>
          {isLowStock(ingredient) ? (
            <Badge label="Low" tone="danger" />
          ) : (
            <Typography variant="caption">in stock</Typography>
          )}
        </View>
        <IconButton
          label="Add stock"
          icon={Plus}
          tone="brand"
          onPress={() => openAdjustment('add')}
        />
      </View>
      <Separator />
      <ButtonRow>
        <ActionButton
          label="History"
          variant="text"
          onPress={() => navigation.navigate('StockHistory', params)}
        />
        {priceHistoryButton}
      </ButtonRow>
      {direction && (
        <AdjustStockSheet
          ingredient={ingredient}
          direction={direction}
          onClose={() => setDirection(null)}
        />
      )}
    </Card>
  );
}
