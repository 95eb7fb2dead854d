import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import Touchable from '../../../components/Touchable';
import ValueRow from '../../../components/ValueRow';
import { formatAmount } from '../../../domain/amounts';
import { formatPercent } from '../../../domain/numbers/formatNumber';
import { calculateLinePercent } from '../../../domain/recipes/bakersPercent';
import type { OutlineLine } from '../../../domain/recipes/outline';
import { joinDetails } from '../../../domain/text';
import ScaledAmount from './ScaledAmount';

interface ScaledLineRowProps {
  row: OutlineLine;
  basisGrams: number | null;
  /** Called when a sub-recipe's row is pressed. */
  onToggle: () => void;
}

export default function ScaledLineRow({
  row: { line, name, baseFactor, isExpanded },
  basisGrams,
  onToggle,
}: ScaledLineRowProps): ReactElement {
  const baseQty = line.qty * baseFactor;
  const percent = calculateLinePercent(line, basisGrams);
  const rowProps = {
    label: name,
    caption: joinDetails(
      `Base ${formatAmount(baseQty, line.unit)}`,
      percent !== null && formatPercent(percent),
    ),
    badge: <ScaledAmount baseQty={baseQty} unit={line.unit} hasFixedHeight />,
  };
  if (line.subRecipeId === null) {
    return <ValueRow {...rowProps} />;
  }
  return (
    <Touchable
      role="button"
      aria-expanded={isExpanded}
      onPress={onToggle}
      className="active:opacity-60"
    >
      <ValueRow
        {...rowProps}
        labelIcon={isExpanded ? ChevronUp : ChevronDown}
      />
    </Touchable>
  );
}
