import type { ReactElement } from 'react';
import Typography from '../../components/Typography';
import { calculatePrice } from '../../domain/costing/margin';
import { useMoney } from '../../hooks/useMoney';
import { useEstimateFigures } from './EstimateFiguresProvider';

/** Keeps the price in view while the keyboard covers the results. */
export default function PriceSummary(): ReactElement | null {
  const { formatTotal } = useMoney();
  const figures = useEstimateFigures();
  if (!figures || figures.marginPct === null) {
    return null;
  }
  const { totalCost, isIncomplete } = figures.costs;
  return (
    <Typography variant="label" className="text-center">
      {`Price today: ${formatTotal({ cost: calculatePrice(totalCost, figures.marginPct), isIncomplete })}`}
    </Typography>
  );
}
