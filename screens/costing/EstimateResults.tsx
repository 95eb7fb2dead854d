import { useDeferredValue, type ReactElement } from 'react';
import CostDetails from './CostDetails';
import { useEstimateFigures } from './EstimateFiguresProvider';
import PriceSection from './PriceSection';

export default function EstimateResults(): ReactElement | null {
  const figures = useEstimateFigures();
  // The details start about a screen below the last field, so they follow after the price.
  const deferredFigures = useDeferredValue(figures);
  if (!figures) {
    return null;
  }
  return (
    <>
      <PriceSection figures={figures} />
      {deferredFigures && <CostDetails figures={deferredFigures} />}
    </>
  );
}
