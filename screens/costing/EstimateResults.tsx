import type { ReactElement } from 'react';
import CostBreakdownSection from './CostBreakdownSection';
import { useEstimateFigures } from './EstimateFiguresProvider';
import LineCostSection from './LineCostSection';
import PriceSection from './PriceSection';

export default function EstimateResults(): ReactElement | null {
  const figures = useEstimateFigures();
  if (!figures) {
    return null;
  }
  const { graph, costs, hasValidOverheads } = figures;
  return (
    <>
      <PriceSection figures={figures} />
      {hasValidOverheads && (
        <CostBreakdownSection graph={graph} costs={costs} />
      )}
      {costs.products.map((product, index) => (
        <LineCostSection
          key={`${index}/${product.recipeId}`}
          graph={graph}
          product={product}
        />
      ))}
    </>
  );
}
