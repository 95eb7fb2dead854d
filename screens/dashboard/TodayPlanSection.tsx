import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import type { Day } from '../../domain/days';
import {
  getPlannedScale,
  readPlannedProducts,
} from '../../domain/plan/queries';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { Navigation } from '../../navigation/types';
import PlannedProductRow from '../plan/PlannedProductRow';
import { useOpenWeighOut } from '../recipes/useOpenWeighOut';

interface TodayPlanSectionProps {
  today: Day;
}

export default function TodayPlanSection({
  today,
}: TodayPlanSectionProps): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const openWeighOut = useOpenWeighOut();
  const products = useLiveQuery(readPlannedProducts, today);
  if (!products?.length) {
    return null;
  }
  return (
    <Section
      title="Today's plan"
      action={
        <ActionButton
          label="Open plan"
          variant="text"
          onPress={() => navigation.navigate('DayPlan')}
        />
      }
    >
      <RowGroup>
        {products.map(product => (
          <PlannedProductRow
            key={product.item.id}
            product={product}
            today={today}
            onPress={() =>
              openWeighOut(product.recipe, getPlannedScale(product))
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
