import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import { formatServings } from '../../domain/amounts';
import type { Day } from '../../domain/days';
import { formatDecimal } from '../../domain/numbers/formatNumber';
import {
  getPlannedScale,
  type PlannedProduct,
} from '../../domain/plan/queries';
import { getLatestProductionDay } from '../../domain/production/logForm';
import type { Navigation } from '../../navigation/types';

interface PlannedProductRowProps {
  product: PlannedProduct;
  today: Day;
  onPress: () => void;
}

export default function PlannedProductRow({
  product,
  today,
  onPress,
}: PlannedProductRowProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { item, recipe, loggedQuantity, remainingQuantity } = product;
  const isDone = remainingQuantity === 0;
  const canLog = !isDone && item.day <= getLatestProductionDay(today);
  const plannedText = formatServings(item.quantity, recipe.yieldLabel);

  function openLog(): void {
    navigation.navigate('LogEdit', {
      recipeId: recipe.id,
      scale: getPlannedScale(product),
      producedOn: item.day,
    });
  }

  return (
    <View role="group" aria-label={recipe.name}>
      <ListRow
        icon={isDone ? Check : recipe.name}
        tone={isDone ? 'success' : 'brand'}
        title={recipe.name}
        caption={
          loggedQuantity > 0
            ? `${formatDecimal(loggedQuantity)} of ${plannedText}`
            : plannedText
        }
        badge={isDone && <Badge label="Logged" tone="success" />}
        accessory={
          canLog && (
            <ActionButton
              label="Log"
              variant="secondary"
              className="px-5"
              onPress={openLog}
            />
          )
        }
        onPress={onPress}
      />
    </View>
  );
}
