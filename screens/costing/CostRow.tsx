import type { ReactElement } from 'react';
import IncompleteBadge from '../../components/IncompleteBadge';
import ValueRow from '../../components/ValueRow';
import type { CostTotal } from '../../domain/ingredients/pricing';
import { useMoney } from '../../hooks/useMoney';

interface CostRowProps {
  label: string;
  caption?: string;
  total: CostTotal;
  isProminent?: boolean;
}

export default function CostRow({
  label,
  caption,
  total,
  isProminent = false,
}: CostRowProps): ReactElement {
  const { formatMoney } = useMoney();
  return (
    <ValueRow
      label={label}
      caption={caption}
      value={formatMoney(total.cost)}
      valueVariant={isProminent ? 'figure' : 'amount'}
      valueColor={isProminent ? 'brand' : undefined}
      badge={total.isIncomplete && <IncompleteBadge />}
    />
  );
}
