import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share-2';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import Typography from '../../components/Typography';
import { formatAmount } from '../../domain/amounts';
import { sumCosts } from '../../domain/ingredients/pricing';
import {
  calculateOrderCost,
  formatOrderAmount,
  type SupplierOrder,
} from '../../domain/plan/orderList';
import { formatCount, joinDetails } from '../../domain/text';
import { useMoney } from '../../hooks/useMoney';
import type { Navigation } from '../../navigation/types';

interface SupplierOrderSectionProps {
  order: SupplierOrder;
  hasActions: boolean;
  onShare: () => void;
  onReceive: () => void;
}

export default function SupplierOrderSection({
  order,
  hasActions,
  onShare,
  onReceive,
}: SupplierOrderSectionProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { formatCost, formatTotal } = useMoney();
  const title = order.supplier || 'No supplier';
  const actions = (
    <View className="flex-row">
      <IconButton
        label={`Share order: ${title}`}
        icon={Share}
        onPress={onShare}
      />
      <IconButton
        label={`Receive order: ${title}`}
        icon={Truck}
        onPress={onReceive}
      />
    </View>
  );
  return (
    <Section
      title={title}
      caption={joinDetails(
        formatCount(order.lines.length, 'item'),
        formatTotal(calculateOrderCost([order])),
      )}
      action={hasActions && actions}
    >
      <RowGroup>
        {order.lines.map(line => {
          const { id, name, unit, stockQty } = line.ingredient;
          return (
            <ListRow
              key={id}
              title={name}
              value={formatCost(sumCosts([line.cost]))}
              onPress={() =>
                navigation.navigate('IngredientEdit', { ingredientId: id })
              }
            >
              <Typography variant="emphasis" color="brand">
                {formatOrderAmount(line)}
              </Typography>
              <Typography variant="caption">
                {joinDetails(
                  `Have ${formatAmount(stockQty, unit)}`,
                  line.plannedQty > 0 &&
                    `plan uses ${formatAmount(line.plannedQty, unit)}`,
                )}
              </Typography>
            </ListRow>
          );
        })}
      </RowGroup>
    </Section>
  );
}
