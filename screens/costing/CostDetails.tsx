import { memo, type ReactElement } from 'react';
import CostBreakdownSection from './CostBreakdownSection';
import type { EstimateFigures } from './EstimateFiguresProvider';
import LineCostSection from './LineCostSection';

interface CostDetailsProps {
  figures: EstimateFigures;
}

function CostDetails({
  figures: { graph, costs, hasValidOverheads },
}: CostDetailsProps): ReactElement {
  return (
    <>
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

export default memo(CostDetails);
