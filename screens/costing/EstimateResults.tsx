import { useDeferredValue, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Notice from '../../components/Notice';
import CostDetails from './CostDetails';
import { useEstimateFigures } from './EstimateFiguresProvider';
import PriceSection from './PriceSection';

export default function EstimateResults(): ReactElement | null {
  const { height: windowHeight } = useWindowDimensions();
  const figures = useEstimateFigures();
  // The details lie under the keyboard while the user types, so they render after the price.
  const deferredFigures = useDeferredValue(figures);
  const detailFigures = figures && deferredFigures;
  const [hasShownFigures, setHasShownFigures] = useState(false);
  if (figures && !hasShownFigures) {
    setHasShownFigures(true);
  }
  if (!hasShownFigures) {
    return null;
  }
  // If the page shrank for a half-typed number, it would scroll the field away.
  const minHeight = detailFigures ? 0 : windowHeight;
  return (
    <View className="gap-6" style={{ minHeight }}>
      {figures ? (
        <PriceSection figures={figures} />
      ) : (
        <Notice message="Finish each product to see the cost and the price." />
      )}
      {detailFigures && <CostDetails figures={detailFigures} />}
    </View>
  );
}
