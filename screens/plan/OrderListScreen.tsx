import Share from 'lucide-react-native/icons/share-2';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import ButtonRow from '../../components/ButtonRow';
import EmptyMessage from '../../components/EmptyMessage';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {
  calculateOrderCost,
  formatOrderText,
  readOrderList,
  type SupplierOrder,
} from '../../domain/plan/orderList';
import { toDeliveryEntries } from '../../domain/stock/bulkEntry';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useShareText } from '../../hooks/useShareText';
import { useToday } from '../../hooks/useToday';
import type { RouteProps } from '../../navigation/types';
import CostRow from '../costing/CostRow';
import SupplierOrderSection from './SupplierOrderSection';

export default function OrderListScreen({
  navigation,
}: RouteProps<'OrderList'>): ReactElement {
  const { today } = useToday();
  const shareText = useShareText();
  const orders = useLiveQuery(readOrderList, today);

  function shareOrders(selected: SupplierOrder[]): void {
    shareText(formatOrderText(selected, today));
  }

  function receiveOrders(selected: SupplierOrder[]): void {
    navigation.navigate('Delivery', {
      prefill: toDeliveryEntries(selected.flatMap(order => order.lines)),
    });
  }

  if (!orders?.length) {
    return (
      <Screen title="Order list">
        {orders && (
          <ScrollContent>
            <EmptyMessage
              icon={ShoppingBasket}
              title="Nothing to order"
              message="Anything that is low, or will be after the plan, appears here."
            >
              <ActionButton
                label="Plan a day"
                onPress={() =>
                  navigation.navigate('DayPlan', undefined, { pop: true })
                }
              />
            </EmptyMessage>
          </ScrollContent>
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title="Order list"
      footer={
        <ButtonRow>
          <ActionButton
            label="Share"
            icon={Share}
            variant="secondary"
            className="grow"
            onPress={() => shareOrders(orders)}
          />
          <ActionButton label="Receive" onPress={() => receiveOrders(orders)} />
        </ButtonRow>
      }
    >
      <ScrollContent>
        <RowGroup>
          <CostRow
            label="Order total"
            caption="Covers minimums and plans from today on"
            total={calculateOrderCost(orders)}
            isProminent
          />
        </RowGroup>
        {orders.map(order => (
          <SupplierOrderSection
            key={order.supplier}
            order={order}
            hasActions={orders.length > 1}
            onShare={() => shareOrders([order])}
            onReceive={() => receiveOrders([order])}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
