import type { ReactElement } from 'react';
import Typography from '../../../components/Typography';
import { formatServings } from '../../../domain/amounts';
import { formatDecimal } from '../../../domain/numbers/formatNumber';
import { joinDetails } from '../../../domain/text';
import { useScaleState } from './scaleContext';
import { PIECES_LABELS } from './ScaleFields';
import type { ScaleState } from './scaleStore';

function formatStatus({ formula, form, scale }: ScaleState): string {
  if (scale.ok) {
    return joinDetails(
      `Makes ${formatServings(scale.value.quantity, formula.recipe.yieldLabel)}`,
      form.mode !== 'multiplier' && `${formatDecimal(scale.value.factor)}×`,
    );
  }
  if (form.mode !== 'pieces') {
    return scale.message;
  }
  return Object.entries(PIECES_LABELS)
    .filter(([field]) => field in scale.fieldErrors)
    .map(([field, label]) => `${label}: ${scale.fieldErrors[field]}`)
    .join('\n');
}

/** The line under the fields. An error takes the place of the yield, so the page stays still while the user types. */
export default function ScaleStatus(): ReactElement {
  const text = useScaleState(formatStatus);
  const isValid = useScaleState(({ scale }) => scale.ok);
  return (
    <Typography
      variant="emphasis"
      color={isValid ? undefined : 'danger'}
      aria-live="polite"
    >
      {text}
    </Typography>
  );
}
