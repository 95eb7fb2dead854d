import Croissant from 'lucide-react-native/icons/croissant';
import Droplet from 'lucide-react-native/icons/droplet';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Badge from '../../../components/Badge';
import Typography from '../../../components/Typography';
import { formatAmount, formatServings } from '../../../domain/amounts';
import { formatPercent } from '../../../domain/numbers/formatNumber';
import type { BakersPercent } from '../../../domain/recipes/bakersPercent';
import type { Recipe } from '../../../domain/recipes/records';

interface RecipeTitleProps {
  recipe: Recipe;
  bakersPercent: BakersPercent | null;
}

export default function RecipeTitle({
  recipe,
  bakersPercent,
}: RecipeTitleProps): ReactElement {
  const { name, yieldServings, yieldLabel, outputQty, outputUnit } = recipe;
  const hydration = bakersPercent?.hydrationPct;
  return (
    <View className="gap-3">
      <Typography variant="display" role="heading">
        {name}
      </Typography>
      <View className="flex-row flex-wrap gap-2">
        <Badge
          icon={Croissant}
          tone="brand"
          label={`Base: ${formatServings(yieldServings, yieldLabel)}`}
        />
        {outputQty !== null && outputUnit !== null && (
          <Badge
            icon={Layers}
            tone="warning"
            label={`Makes ${formatAmount(outputQty, outputUnit)}`}
          />
        )}
        {hydration?.ok && (
          <Badge
            icon={Droplet}
            tone="success"
            label={`${formatPercent(hydration.value)} hydration`}
          />
        )}
      </View>
    </View>
  );
}
