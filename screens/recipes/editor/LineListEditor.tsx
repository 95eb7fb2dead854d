import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import ActionButton from '../../../components/ActionButton';
import ButtonRow from '../../../components/ButtonRow';
import Section from '../../../components/Section';
import WindowedRows from '../../../components/WindowedRows';
import type { LineCatalog } from '../../../domain/recipes/queries';
import {
  EMPTY_LINE_FORM,
  type RecipeForm,
  type RecipeLineForm,
} from '../../../domain/recipes/recipeForm';
import LineCard from './LineCard';
import { createLineOptions } from './lineOptions';

const LINE_CARD_HEIGHT = 252;
const HEADING_CARD_HEIGHT = 160;

function estimateCardHeight({ type }: RecipeLineForm): number {
  return type === 'heading' ? HEADING_CARD_HEIGHT : LINE_CARD_HEIGHT;
}

interface LineListEditorProps {
  catalog: LineCatalog;
  recipeId: string | undefined;
}

export default function LineListEditor({
  catalog,
  recipeId,
}: LineListEditorProps): ReactElement {
  const { control } = useFormContext<RecipeForm>();
  const { fields, append, remove, swap } = useFieldArray({
    control,
    name: 'lines',
  });
  const { errors } = useFormState({ control, name: 'lines' });
  const lineOptions = useMemo(
    () => createLineOptions(catalog, recipeId),
    [catalog, recipeId],
  );
  const [initialIds] = useState(() => new Set(fields.map(({ id }) => id)));
  return (
    <Section title="Ingredients">
      <WindowedRows
        items={fields}
        estimateRowHeight={estimateCardHeight}
        isEditable
        isPinned={({ id }, index) =>
          !initialIds.has(id) || errors.lines?.[index] !== undefined
        }
        renderRow={({ id, type, reviewNote }, index) => (
          <View className="pb-3">
            <LineCard
              index={index}
              type={type}
              reviewNote={reviewNote}
              isLast={index === fields.length - 1}
              isAdded={!initialIds.has(id)}
              lineOptions={lineOptions}
              onSwap={swap}
              onRemove={remove}
            />
          </View>
        )}
      />
      <ButtonRow>
        <ActionButton
          label="Add line"
          icon={Plus}
          variant="secondary"
          onPress={() => append(EMPTY_LINE_FORM, { shouldFocus: false })}
        />
        <ActionButton
          label="Add heading"
          variant="text"
          onPress={() =>
            append(
              { ...EMPTY_LINE_FORM, type: 'heading' },
              { shouldFocus: false },
            )
          }
        />
      </ButtonRow>
    </Section>
  );
}
