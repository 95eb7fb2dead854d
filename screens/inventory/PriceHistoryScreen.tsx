import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import EmptyMessage from '../../components/EmptyMessage';
import Screen from '../../components/Screen';
import Separator from '../../components/Separator';
import Typography from '../../components/Typography';
import ValueRow from '../../components/ValueRow';
import VirtualList from '../../components/VirtualList';
import { getId } from '../../domain/collections';
import { formatTimestampDate, formatTime } from '../../domain/days';
import {
  readIngredient,
  readPriceHistory,
} from '../../domain/ingredients/queries';
import { joinDetails } from '../../domain/text';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMoney } from '../../hooks/useMoney';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { RouteProps } from '../../navigation/types';

export default function PriceHistoryScreen({
  navigation,
  route,
}: RouteProps<'PriceHistory'>): ReactElement {
  const { ingredientId } = route.params;
  const { formatPrice } = useMoney();
  const ingredient = useLiveQuery(readIngredient, ingredientId);
  const { rows, loadMore } = usePagedQuery(readPriceHistory, ingredientId);
  const impactButton = (
    <ActionButton
      label="See what the last change did"
      variant="secondary"
      onPress={() =>
        navigation.navigate('PriceImpact', { ingredientIds: [ingredientId] })
      }
    />
  );
  return (
    <Screen
      title="Price history"
      footer={rows && rows.length > 1 && impactButton}
    >
      {rows && (
        <VirtualList
          data={rows}
          keyExtractor={getId}
          onEndReached={loadMore}
          ItemSeparatorComponent={Separator}
          ListHeaderComponent={
            <Typography variant="display">{ingredient?.name}</Typography>
          }
          renderItem={({ item, index }) => (
            <ValueRow
              label={formatTimestampDate(item.at)}
              caption={joinDetails(
                formatTime(item.at),
                index === 0 && 'current price',
              )}
              value={formatPrice(item)}
            />
          )}
          ListEmptyComponent={
            <EmptyMessage
              icon={Tag}
              title="No prices yet"
              message="Every price you give this ingredient is kept here."
            >
              <ActionButton label="Set a price" onPress={navigation.goBack} />
            </EmptyMessage>
          }
        />
      )}
    </Screen>
  );
}
