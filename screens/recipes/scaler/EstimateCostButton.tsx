import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import ActionButton from '../../../components/ActionButton';
import type { Navigation } from '../../../navigation/types';
import { useScaleButton } from './scaleContext';

interface EstimateCostButtonProps {
  recipeId: string;
}

export default function EstimateCostButton({
  recipeId,
}: EstimateCostButtonProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const buttonProps = useScaleButton(scale =>
    navigation.navigate('CostEstimator', { recipeId, scale }),
  );
  return (
    <ActionButton
      label="Estimate Cost"
      icon={Calculator}
      variant="secondary"
      {...buttonProps}
    />
  );
}
