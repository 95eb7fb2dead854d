import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import ActionButton from '../../../components/ActionButton';
import Card from '../../../components/Card';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import Typography from '../../../components/Typography';
import { calculateBakersPercent } from '../../../domain/recipes/bakersPercent';
import type { RecipeDetail } from '../../../domain/recipes/queries';
import { toDuplicateForm } from '../../../domain/recipes/recipeForm';
import type { Navigation } from '../../../navigation/types';
import AllergenSection from './AllergenSection';
import BakersPercentSection from './BakersPercentSection';
import EstimateCostButton from './EstimateCostButton';
import RecipeTitle from './RecipeTitle';
import ScaleCard from './ScaleCard';
import ScaledLines from './ScaledLines';
import ScaledTotals from './ScaledTotals';
import ScalerFooter from './ScalerFooter';
import SellingPriceSection from './SellingPriceSection';

interface RecipeScalerProps {
  detail: RecipeDetail;
}

export default function RecipeScaler({
  detail: { formula, graph },
}: RecipeScalerProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { recipe, lines } = formula;
  const bakersPercent = calculateBakersPercent(graph, recipe.id);
  const basisGrams = bakersPercent?.basisGrams.ok
    ? bakersPercent.basisGrams.value
    : null;
  return (
    <Screen
      title="Recipe"
      actions={
        <ActionButton
          label="Edit"
          icon={Pencil}
          variant="text"
          onPress={() =>
            navigation.navigate('RecipeEdit', { recipeId: recipe.id })
          }
        />
      }
      footer={<ScalerFooter recipe={recipe} />}
    >
      <ScrollContent>
        <RecipeTitle recipe={recipe} bakersPercent={bakersPercent} />
        <ScaleCard formula={formula} graph={graph} />
        <Section
          title="Ingredients"
          caption={
            lines.length === 0
              ? 'No lines yet. Tap Edit to add some.'
              : undefined
          }
        >
          {lines.length > 0 && (
            <Card className="px-4">
              <ScaledLines
                graph={graph}
                recipeId={recipe.id}
                basisGrams={basisGrams}
              />
              <ScaledTotals formula={formula} />
            </Card>
          )}
          <EstimateCostButton recipeId={recipe.id} />
        </Section>
        {recipe.notes !== '' && (
          <Section title="Notes">
            <Typography selectable>{recipe.notes}</Typography>
          </Section>
        )}
        {bakersPercent && (
          <BakersPercentSection bakersPercent={bakersPercent} />
        )}
        <AllergenSection graph={graph} recipeId={recipe.id} />
        <SellingPriceSection graph={graph} recipeId={recipe.id} />
        <ActionButton
          label="Duplicate"
          icon={Copy}
          variant="text"
          onPress={() =>
            navigation.navigate('RecipeEdit', {
              draft: toDuplicateForm(graph, recipe.id),
            })
          }
        />
      </ScrollContent>
    </Screen>
  );
}
