import type { ReactElement } from 'react';
import DeleteButton from '../../components/DeleteButton';
import PromptSheet from '../../components/form/PromptSheet';
import type { Day } from '../../domain/days';
import { formatInputNumber } from '../../domain/numbers/formatNumber';
import { parsePositive } from '../../domain/numbers/numberFields';
import { deletePlanItem, savePlanItem } from '../../domain/plan/actions';
import type { PlanItem } from '../../domain/plan/records';
import type { Recipe } from '../../domain/recipes/records';
import { useAction } from '../../hooks/useAction';

interface PlanQuantitySheetProps {
  day: Day;
  recipe: Recipe;
  item: PlanItem;
  onClose: () => void;
}

export default function PlanQuantitySheet({
  day,
  recipe,
  item,
  onClose,
}: PlanQuantitySheetProps): ReactElement {
  const runSave = useAction(savePlanItem);
  const runDelete = useAction(deletePlanItem);

  async function removeItem(): Promise<void> {
    if ((await runDelete(item.id)).ok) {
      onClose();
    }
  }

  return (
    <PromptSheet
      title={recipe.name}
      field={{ label: 'Quantity', suffix: recipe.yieldLabel, isNumeric: true }}
      initialText={formatInputNumber(item.quantity)}
      confirmLabel="Save"
      parse={text => parsePositive(text, { storedValue: item.quantity })}
      submit={quantity => runSave(day, recipe.id, quantity)}
      extraAction={
        <DeleteButton label="Remove from plan" onPress={removeItem} />
      }
      onClose={onClose}
    />
  );
}
