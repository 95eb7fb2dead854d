import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Chip from '../../components/Chip';
import FloatingActionButton from '../../components/FloatingActionButton';
import Screen from '../../components/Screen';
import SearchableList from '../../components/SearchableList';
import { readIngredients } from '../../domain/ingredients/queries';
import type { Ingredient } from '../../domain/ingredients/records';
import { isLowStock } from '../../domain/stock/levels';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useNameSearch } from '../../hooks/useNameSearch';
import type { RouteProps } from '../../navigation/types';
import NoIngredientsMessage from './NoIngredientsMessage';
import StockLevelRow from './StockLevelRow';

function renderIngredient({ item }: { item: Ingredient }): ReactElement {
  return <StockLevelRow ingredient={item} />;
}

export default function InventoryListScreen({
  navigation,
  route,
}: RouteProps<'InventoryList'>): ReactElement {
  const ingredients = useLiveQuery(readIngredients);
  const [isLowOnly, setIsLowOnly] = useState(route.params?.isLowOnly ?? false);
  const filteredIngredients = useMemo(
    () => (isLowOnly ? ingredients?.filter(isLowStock) : ingredients),
    [ingredients, isLowOnly],
  );
  const search = useNameSearch(filteredIngredients);
  const lowFilter = {
    emptyMessage: 'All stock above minimum',
    onClear: () => setIsLowOnly(false),
  };

  if (!ingredients?.length) {
    return (
      <Screen title="Inventory">
        {ingredients && <NoIngredientsMessage />}
      </Screen>
    );
  }
  return (
    <Screen
      title="Inventory"
      actions={
        <ActionButton
          label="Import"
          variant="text"
          onPress={() => navigation.navigate('ImportIngredients')}
        />
      }
    >
      <SearchableList
        searchLabel="Search ingredients"
        search={search}
        renderItem={renderIngredient}
        activeFilter={isLowOnly ? lowFilter : undefined}
        toolbar={
          <View className="-mr-4 flex-row flex-wrap">
            <Chip
              role="checkbox"
              label="Low only"
              isSelected={isLowOnly}
              onPress={() => setIsLowOnly(!isLowOnly)}
            />
            <ActionButton
              label="Delivery"
              variant="text"
              className="ml-auto"
              onPress={() => navigation.navigate('Delivery')}
            />
            <ActionButton
              label="Stocktake"
              variant="text"
              onPress={() => navigation.navigate('Stocktake')}
            />
          </View>
        }
      />
      <FloatingActionButton
        label="Add ingredient"
        onPress={() => navigation.navigate('IngredientEdit')}
      />
    </Screen>
  );
}
