import Percent from 'lucide-react-native/icons/percent';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import ProgressBar from '../../components/charts/ProgressBar';
import EmptyMessage from '../../components/EmptyMessage';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Typography from '../../components/Typography';
import VirtualList from '../../components/VirtualList';
import {
  formatMargin,
  readProductMargins,
  type ProductMargin,
} from '../../domain/costing/productMargins';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMoney } from '../../hooks/useMoney';
import { useSettings } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/types';
import MarginBadges, { MARGIN_COLORS } from './MarginBadges';

export default function MarginsScreen({
  navigation,
}: RouteProps<'Margins'>): ReactElement {
  const { formatMoney } = useMoney();
  const { defaultMarginPct } = useSettings();
  const margins = useLiveQuery(readProductMargins, defaultMarginPct);

  function renderMargin({ item }: { item: ProductMargin }): ReactElement {
    const color = MARGIN_COLORS[item.status];
    return (
      <View className="pb-3">
        <ListRow
          title={item.recipe.name}
          caption={`Sells at ${formatMoney(item.sellingPrice)}, costs ${formatMoney(item.servingCost)}`}
          value={formatMargin(item)}
          valueColor={color}
          badge={<MarginBadges margin={item} targetPct={defaultMarginPct} />}
          onPress={() =>
            navigation.navigate('RecipeDetail', { recipeId: item.recipe.id })
          }
        />
        <ProgressBar
          fraction={item.isIncomplete ? 0 : item.marginPct / 100}
          color={color}
        />
      </View>
    );
  }

  return (
    <Screen title="Margins">
      {margins && (
        <VirtualList
          data={margins}
          keyExtractor={({ recipe }) => recipe.id}
          renderItem={renderMargin}
          ListHeaderComponent={
            margins.length > 0 ? (
              <Typography variant="caption" className="pb-3">
                Margin on ingredients, before labour and overheads. Worst first.
              </Typography>
            ) : null
          }
          ListEmptyComponent={
            <EmptyMessage
              icon={Percent}
              title="No selling prices yet"
              message="Give a recipe a selling price, under More in its editor, to see what it earns."
            >
              <ActionButton
                label="Go to recipes"
                onPress={() => navigation.navigate('RecipeList')}
              />
            </EmptyMessage>
          }
        />
      )}
    </Screen>
  );
}
