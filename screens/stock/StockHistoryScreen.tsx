import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import EmptyMessage from '../../components/EmptyMessage';
import Screen from '../../components/Screen';
import Separator from '../../components/Separator';
import VirtualList from '../../components/VirtualList';
import { getId } from '../../domain/collections';
import { readAdjustments, readStockTrend } from '../../domain/stock/history';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import type { RouteProps } from '../../navigation/types';
import AdjustmentRow from './AdjustmentRow';
import StockTrendCard from './StockTrendCard';

export default function StockHistoryScreen({
  navigation,
  route,
}: RouteProps<'StockHistory'>): ReactElement {
  const { ingredientId } = route.params;
  const { today } = useToday();
  const trend = useLiveQuery(readStockTrend, ingredientId, today);
  const { rows, loadMore } = usePagedQuery(readAdjustments, ingredientId);
  return (
    <Screen title="Stock history">
      {trend && rows && (
        <VirtualList
          data={rows}
          keyExtractor={getId}
          onEndReached={loadMore}
          ItemSeparatorComponent={Separator}
          ListHeaderComponent={
            rows.length > 0 ? <StockTrendCard trend={trend} /> : null
          }
          renderItem={({ item }) => (
            <AdjustmentRow
              adjustment={item}
              ingredient={trend.ingredient}
              today={today}
            />
          )}
          ListEmptyComponent={
            <EmptyMessage
              icon={ChartColumn}
              title="No stock changes yet"
              message="Deliveries, use, waste and counts will be listed here."
            >
              <ActionButton
                label="Back to the ingredient"
                onPress={navigation.goBack}
              />
            </EmptyMessage>
          }
        />
      )}
    </Screen>
  );
}
