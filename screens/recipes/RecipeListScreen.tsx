import { useCallback, type ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import FloatingActionButton from '../../components/FloatingActionButton';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import SearchableList from '../../components/SearchableList';
import { formatServings } from '../../domain/amounts';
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
  const search = useNameSearch(recipes);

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
      <SearchableList
        searchLabel="Search recipes"
        search={search}
        renderItem={renderRecipe}
      />
      <FloatingActionButton
        label="New recipe"
        onPress={() => navigation.navigate('RecipeEdit')}
      />
    </Screen>
  );
}
