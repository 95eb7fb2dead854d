import type { ReactElement } from 'react';
import Typography from '../../../components/Typography';
import { formatServings } from '../../../domain/amounts';
import { formatDecimal } from '../../../domain/numbers/formatNumber';
import { joinDetails } from '../../../domain/text';
import { useScaleState } from './scaleContext';

export default function ScaledYield(): ReactElement {
  const text = useScaleState(
    ({ formula, form, scale }) =>
      scale.ok &&
      joinDetails(
        `Makes ${formatServings(scale.value.quantity, formula.recipe.yieldLabel)}`,
        form.mode !== 'multiplier' && `${formatDecimal(scale.value.factor)}×`,
      ),
  );
  return (
    <Typography variant="emphasis" className="flex-1">
      {text}
    </Typography>
  );
}
