import type { ReactElement } from 'react';
import ValueRow from '../../components/ValueRow';
import { formatSignedAmount } from '../../domain/amounts';
import type { StockReviewLine } from '../../domain/production/stockReview';

interface StockChangeRowProps {
  line: StockReviewLine;
}

export default function StockChangeRow({
  line: { ingredient, delta },
}: StockChangeRowProps): ReactElement {
  return delta === 0 ? (
    <ValueRow
      label={ingredient.name}
      caption="Counted since, so its stock stays as it is"
    />
  ) : (
    <ValueRow
      label={ingredient.name}
      value={formatSignedAmount(delta, ingredient.unit)}
    />
  );
}
