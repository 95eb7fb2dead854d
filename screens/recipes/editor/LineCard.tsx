import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import Card from '../../../components/Card';
import FormTextField from '../../../components/form/FormTextField';
import IconButton from '../../../components/IconButton';
import MoveButtons from '../../../components/MoveButtons';
import Notice from '../../../components/Notice';
import Typography from '../../../components/Typography';
import type {
  RecipeForm,
  RecipeLineForm,
} from '../../../domain/recipes/recipeForm';
import LineFields, { type LineFieldsProps } from './LineFields';

interface LineCardProps
  extends LineFieldsProps, Pick<RecipeLineForm, 'type' | 'reviewNote'> {
  isLast: boolean;
  onSwap: (indexA: number, indexB: number) => void;
  onRemove: (index: number) => void;
}

function LineCard({
  type,
  reviewNote,
  isLast,
  onSwap,
  onRemove,
  ...fieldProps
}: LineCardProps): ReactElement {
  const { control } = useFormContext<RecipeForm>();
  const { index, isAdded } = fieldProps;
  const label = `Line ${index + 1}`;
  return (
    <Card label={label} className="gap-3 px-4 pt-4">
      {reviewNote !== '' && <Notice tone="warning" message={reviewNote} />}
      {type === 'heading' ? (
        <FormTextField
          control={control}
          name={`lines.${index}.heading`}
          label="Heading"
          placeholder="e.g. Butter block"
          autoFocus={isAdded}
        />
      ) : (
        <LineFields {...fieldProps} />
      )}
      <View className="-mr-3 -mt-2 flex-row items-center">
        <Typography variant="small" className="flex-1">
          {label}
        </Typography>
        <MoveButtons
          itemName={label.toLowerCase()}
          isFirst={index === 0}
          isLast={isLast}
          onMove={offset => onSwap(index, index + offset)}
        />
        <IconButton
          label={`Remove ${label.toLowerCase()}`}
          icon={X}
          onPress={() => onRemove(index)}
        />
      </View>
    </Card>
  );
}

export default memo(LineCard);
