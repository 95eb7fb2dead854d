import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import ValueRow from '../../components/ValueRow';
import WindowedRowGroup from '../../components/WindowedRowGroup';
import { formatAmount } from '../../domain/amounts';
import type { Plan } from '../../domain/plan/queries';
import { getSubRecipeOutput } from '../../domain/recipes/expandRecipes';
import { scaleByFactor } from '../../domain/recipes/scale';
import type { Navigation } from '../../navigation/types';
import { useOpenWeighOut } from '../recipes/useOpenWeighOut';
import ShortfallBadge from '../stock/ShortfallBadge';

interface PlanRequirementsProps {
  plan: Plan;
}

export default function PlanRequirements({
  plan,
}: PlanRequirementsProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const openWeighOut = useOpenWeighOut();
  const { subRecipes, ingredients, freeTextNames } = plan;
  return (
    <>
      {subRecipes.length > 0 && (
        <Section title="Make first" caption="Summed over all products">
          <RowGroup>
            {subRecipes.map(({ formula, factor, isLogged }) => {
              const { recipe } = formula;
              const { qty, unit } = getSubRecipeOutput(formula);
              return (
                <ListRow
                  key={recipe.id}
                  icon={isLogged ? Check : Layers}
                  tone={isLogged ? 'success' : 'warning'}
                  title={recipe.name}
                  caption={isLogged ? 'Logged' : 'Tap to weigh out'}
                  value={formatAmount(qty * factor, unit)}
                  onPress={() =>
                    openWeighOut(recipe, scaleByFactor(recipe, factor))
                  }
                />
              );
            })}
          </RowGroup>
        </Section>
      )}
      {ingredients.length > 0 && (
        <Section
          title="Ingredients"
          caption="For what isn't logged yet"
          action={
            <ActionButton
              label="Order list"
              variant="text"
              onPress={() => navigation.navigate('OrderList')}
            />
          }
        >
          <WindowedRowGroup
            items={ingredients.map(requirement => ({
              ...requirement,
              id: requirement.ingredient.id,
            }))}
            renderRow={({
              ingredient: { name, unit, stockQty, isTracked },
              qty,
              shortfall,
            }) => (
              <ValueRow
                label={name}
                caption={
                  isTracked
                    ? `${formatAmount(stockQty, unit)} in stock`
                    : undefined
                }
                value={formatAmount(qty, unit)}
                badge={<ShortfallBadge shortfall={shortfall} unit={unit} />}
              />
            )}
          />
        </Section>
      )}
      {freeTextNames.length > 0 && (
        <Notice
          message={`Also needed, but not in the inventory: ${freeTextNames.join(', ')}`}
        />
      )}
    </>
  );
}
