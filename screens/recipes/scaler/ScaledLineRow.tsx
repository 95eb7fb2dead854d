import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import ValueRow from '../../../components/ValueRow';
import { formatAmount } from '../../../domain/amounts';
import { formatPercent } from '../../../domain/numbers/formatNumber';
import { joinDetails } from '../../../domain/text';
import ScaledAmount, { type ScaledAmountProps } from './ScaledAmount';

export interface ScaledLineRowProps extends ScaledAmountProps {
  name: string;
  percent: number | null;
  icon?: LucideIcon;
}

export default function ScaledLineRow({
  name,
  baseQty,
  unit,
  percent,
  icon,
}: ScaledLineRowProps): ReactElement {
  return (
    <ValueRow
      label={name}
      labelIcon={icon}
      caption={joinDetails(
        `Base ${formatAmount(baseQty, unit)}`,
        percent !== null && formatPercent(percent),
      )}
      badge={<ScaledAmount baseQty={baseQty} unit={unit} />}
    />
  );
}
