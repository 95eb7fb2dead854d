import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Chip from '../../components/Chip';
import SearchField from '../../components/fields/SearchField';
import FloatingActionButton from '../../components/FloatingActionButton';
import NoMatchesMessage from '../../components/NoMatchesMessage';
import Screen from '../../components/Screen';
import Separator from '../../components/Separator';
import VirtualList from '../../components/VirtualList';
import { getId } from '../../domain/collections';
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
  const { query, setQuery, matches } = useNameSearch(ingredients);
  const [isLowOnly, setIsLowOnly] = useState(route.params?.isLowOnly ?? false);
  const visibleIngredients = useMemo(
    () => (isLowOnly ? matches.filter(isLowStock) : matches),
    [matches, isLowOnly],
  );

  function clearFilters(): void {
    setQuery('');
    setIsLowOnly(false);
  }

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
      <View className="gap-2 px-5 pb-1">
        <SearchField
          label="Search ingredients"
          value={query}
          onChangeText={setQuery}
        />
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
      </View>
      {visibleIngredients.length === 0 ? (
        <NoMatchesMessage
          message={query === '' ? 'All stock above minimum' : undefined}
          onClear={clearFilters}
        />
      ) : (
        <VirtualList
          data={visibleIngredients}
          resetKey={`${query}/${isLowOnly}`}
          keyExtractor={getId}
          renderItem={renderIngredient}
          ItemSeparatorComponent={Separator}
        />
      )}
      <FloatingActionButton
        label="Add ingredient"
        onPress={() => navigation.navigate('IngredientEdit')}
      />
    </Screen>
  );
}
