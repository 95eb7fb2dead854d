import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import DayStepper from '../../components/DayStepper';
import EmptyMessage from '../../components/EmptyMessage';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import { readPlan, type PlannedProduct } from '../../domain/plan/queries';
import { readRecipes } from '../../domain/recipes/queries';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useToday } from '../../hooks/useToday';
import NoRecipesMessage from '../recipes/NoRecipesMessage';
import AddProductSheet from './AddProductSheet';
import PlannedProductRow from './PlannedProductRow';
import PlanQuantitySheet from './PlanQuantitySheet';
import PlanRequirements from './PlanRequirements';
import RepeatPlanSheet from './RepeatPlanSheet';

export default function DayPlanScreen(): ReactElement {
  const { today } = useToday();
  const [day, setDay] = useState(today);
  const plan = useLiveQuery(readPlan, day);
  const recipes = useLiveQuery(readRecipes);
  const [openSheet, setOpenSheet] = useState<'add' | 'repeat' | null>(null);
  const [editedProduct, setEditedProduct] = useState<PlannedProduct | null>(
    null,
  );

  if (!plan || !recipes?.length) {
    return (
      <Screen title="Day plan">
        {recipes?.length === 0 && (
          <NoRecipesMessage message="A plan is made of recipes. Write one first." />
        )}
      </Screen>
    );
  }
  const repeatButton = (
    <ActionButton
      label="Repeat an earlier day"
      icon={Repeat}
      variant="secondary"
      onPress={() => setOpenSheet('repeat')}
    />
  );
  return (
    <Screen
      title="Day plan"
      footer={
        <ActionButton
          label="Add product"
          icon={Plus}
          onPress={() => setOpenSheet('add')}
        />
      }
    >
      <ScrollContent>
        <DayStepper day={day} today={today} onChange={setDay} />
        {plan.products.length === 0 ? (
          <EmptyMessage
            icon={CalendarDays}
            title="Nothing planned"
            message="Add what you'll bake to see what to prepare and what is short."
          >
            {repeatButton}
          </EmptyMessage>
        ) : (
          <>
            <Section title="Products">
              <RowGroup>
                {plan.products.map(product => (
                  <PlannedProductRow
                    key={product.item.id}
                    product={product}
                    today={today}
                    onPress={() => setEditedProduct(product)}
                  />
                ))}
              </RowGroup>
            </Section>
            <PlanRequirements plan={plan} />
            {repeatButton}
          </>
        )}
      </ScrollContent>
      {openSheet === 'add' && (
        <AddProductSheet
          day={day}
          recipes={recipes}
          products={plan.products}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'repeat' && (
        <RepeatPlanSheet
          day={day}
          today={today}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {editedProduct && (
        <PlanQuantitySheet
          day={day}
          recipe={editedProduct.recipe}
          item={editedProduct.item}
          onClose={() => setEditedProduct(null)}
        />
      )}
    </Screen>
  );
}
