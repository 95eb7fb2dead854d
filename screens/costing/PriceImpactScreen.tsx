import type { ReactElement } from 'react';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import IncompleteBadge from '../../components/IncompleteBadge';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Separator from '../../components/Separator';
import ValueRow from '../../components/ValueRow';
import VirtualList from '../../components/VirtualList';
import {
  readPriceImpact,
  type PriceImpact,
  type RecipeImpact,
} from '../../domain/costing/priceImpact';
import { formatMargin } from '../../domain/costing/productMargins';
import { joinDetails } from '../../domain/text';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMoney } from '../../hooks/useMoney';
import { useSettings } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/types';
import MarginBadges from './MarginBadges';

const MAX_LISTED_INGREDIENTS = 5;

export default function PriceImpactScreen({
  navigation,
  route,
}: RouteProps<'PriceImpact'>): ReactElement {
  const { formatMoney, formatPrice } = useMoney();
  const { defaultMarginPct } = useSettings();
  const impact = useLiveQuery(
    readPriceImpact,
    route.params.ingredientIds,
    defaultMarginPct,
  );

  function renderHeader({ ingredients, recipes }: PriceImpact): ReactElement {
    const hiddenCount = ingredients.length - MAX_LISTED_INGREDIENTS;
    return (
      <View className="gap-6 pt-2">
        <RowGroup>
          {ingredients
            .slice(0, MAX_LISTED_INGREDIENTS)
            .map(({ ingredient, previousPrice }) => (
              <ValueRow
                key={ingredient.id}
                label={ingredient.name}
                caption={`Was ${formatPrice(previousPrice)}`}
                value={formatPrice(ingredient)}
              />
            ))}
          {hiddenCount > 0 && <ValueRow label={`And ${hiddenCount} more`} />}
        </RowGroup>
        <Section
          title="Recipes affected"
          caption={
            recipes.length > 0
              ? 'Ingredient cost of one base batch, before and after.'
              : 'None: no recipe uses these ingredients.'
          }
        />
      </View>
    );
  }

  function renderRecipe({
    item: { recipe, before, after, margin },
  }: {
    item: RecipeImpact;
  }): ReactElement {
    return (
      <ListRow
        title={recipe.name}
        caption={joinDetails(
          `${formatMoney(after.cost / recipe.yieldServings)} a serving`,
          margin && `margin ${formatMargin(margin)}`,
        )}
        value={`${formatMoney(before.cost)} → ${formatMoney(after.cost)}`}
        badge={
          margin ? (
            <MarginBadges margin={margin} targetPct={defaultMarginPct} />
          ) : (
            after.isIncomplete && <IncompleteBadge />
          )
        }
        onPress={() =>
          navigation.navigate('RecipeDetail', { recipeId: recipe.id })
        }
      />
    );
  }

  return (
    <Screen
      title="Price change"
      footer={<ActionButton label="Done" onPress={navigation.goBack} />}
    >
      {impact && (
        <VirtualList
          data={impact.recipes}
          keyExtractor={({ recipe }) => recipe.id}
          renderItem={renderRecipe}
          ItemSeparatorComponent={Separator}
          ListHeaderComponent={renderHeader(impact)}
        />
      )}
    </Screen>
  );
}
