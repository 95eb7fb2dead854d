import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import SearchField from '../../components/fields/SearchField';
import FloatingActionButton from '../../components/FloatingActionButton';
import ListRow from '../../components/ListRow';
import NoMatchesMessage from '../../components/NoMatchesMessage';
import Screen from '../../components/Screen';
import Separator from '../../components/Separator';
import VirtualList from '../../components/VirtualList';
import { formatServings } from '../../domain/amounts';
import { getId } from '../../domain/collections';
import { readRecipes } from '../../domain/recipes/queries';
import type { Recipe } from '../../domain/recipes/records';
import { formatCount, joinDetails } from '../../domain/text';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useNameSearch } from '../../hooks/useNameSearch';
import type { RouteProps } from '../../navigation/types';
import NoRecipesMessage from './NoRecipesMessage';

export default function RecipeListScreen({
  navigation,
}: RouteProps<'RecipeList'>): ReactElement {
  const recipes = useLiveQuery(readRecipes);
  const { query, setQuery, matches } = useNameSearch(recipes);

  const renderRecipe = useCallback(
    ({ item }: { item: Recipe }) => (
      <ListRow
        icon={item.name}
        title={item.name}
        caption={joinDetails(
          formatServings(item.yieldServings, item.yieldLabel),
          formatCount(item.lineCount, 'line'),
        )}
        onPress={() =>
          navigation.navigate('RecipeDetail', { recipeId: item.id })
        }
      />
    ),
    [navigation],
  );

  if (!recipes?.length) {
    return (
      <Screen title="Recipes">
        {recipes && (
          <NoRecipesMessage message="Write a formula once, then scale it to any batch." />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title="Recipes"
      actions={
        <ActionButton
          label="Paste a recipe"
          variant="text"
          onPress={() => navigation.navigate('PasteRecipe')}
        />
      }
    >
      <View className="px-5 pb-1">
        <SearchField
          label="Search recipes"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {matches.length === 0 ? (
        <NoMatchesMessage onClear={() => setQuery('')} />
      ) : (
        <VirtualList
          data={matches}
          resetKey={query}
          keyExtractor={getId}
          renderItem={renderRecipe}
          ItemSeparatorComponent={Separator}
        />
      )}
      <FloatingActionButton
        label="New recipe"
        onPress={() => navigation.navigate('RecipeEdit')}
      />
    </Screen>
  );
}
