import type { ReactElement } from 'react';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import ValueRow from '../../components/ValueRow';
import { formatServings } from '../../domain/amounts';
import { calculatePrice } from '../../domain/costing/margin';
import { useMoney } from '../../hooks/useMoney';
import CostRow from './CostRow';
import type { EstimateFigures } from './EstimateFiguresProvider';

interface PriceSectionProps {
  figures: EstimateFigures;
}

export default function PriceSection({
  figures: { costs, hasValidOverheads, marginPct },
}: PriceSectionProps): ReactElement {
  const { formatMoney } = useMoney();
  const { products, subtotal, overheadTotal, totalCost, isIncomplete } = costs;

  function renderPrices(validMarginPct: number): ReactElement {
    const price = calculatePrice(totalCost, validMarginPct);
    return (
      <RowGroup>
        <CostRow
          label="Recommended price"
          total={{ cost: price, isIncomplete }}
          isProminent
        />
        {products.map(
          ({ formula: { recipe }, quantity, allocatedCost }, index) => (
            <ValueRow
              key={index}
              label={
                products.length === 1
                  ? 'Per serving'
                  : `${recipe.name}, per serving`
              }
              caption={formatServings(quantity, recipe.yieldLabel)}
              value={formatMoney(
                calculatePrice(allocatedCost, validMarginPct) / quantity,
              )}
            />
          ),
        )}
        <ValueRow label="Gross profit" value={formatMoney(price - totalCost)} />
      </RowGroup>
    );
  }

  return (
    <Section title="Cost and price">
      <RowGroup>
        <ValueRow
          label="Subtotal"
          caption="Ingredients"
          value={formatMoney(subtotal)}
        />
        {hasValidOverheads && (
          <ValueRow label="Overhead total" value={formatMoney(overheadTotal)} />
        )}
        {hasValidOverheads && (
          <CostRow
            label="Total cost"
            total={{ cost: totalCost, isIncomplete }}
          />
        )}
      </RowGroup>
      {!hasValidOverheads && (
        <Notice message="Finish each overhead to see the total and the price." />
      )}
      {marginPct !== null && renderPrices(marginPct)}
    </Section>
  );
}
