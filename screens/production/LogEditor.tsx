import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import DeleteButton from '../../components/DeleteButton';
import DayField from '../../components/fields/DayField';
import FormScreen from '../../components/form/FormScreen';
import FormTextField from '../../components/form/FormTextField';
import { formatServings } from '../../domain/amounts';
import type { Day } from '../../domain/days';
import { saveLog } from '../../domain/production/actions';
import {
  getLatestProductionDay,
  parseLogForm,
  type LogForm,
} from '../../domain/production/logForm';
import type { Recipe } from '../../domain/recipes/records';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/useServices';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import BakerField from './BakerField';
import DeleteLogSheet from './DeleteLogSheet';
import ProductFields from './ProductFields';
import StockReviewCard from './StockReviewCard';

interface LogEditorProps {
  title: string;
  logId: string | undefined;
  recipes: Recipe[];
  today: Day;
  defaultValues: LogForm;
}

export default function LogEditor({
  title,
  logId,
  recipes,
  today,
  defaultValues,
}: LogEditorProps): ReactElement {
  const navigation = useNavigation();
  const { setToast } = useToast();
  const runSave = useAction(saveLog);
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useValidatedForm({
    defaultValues,
    parse: values => parseLogForm(values, today),
    submit: ({ values, stockChoice }) => runSave(logId, values, stockChoice),
    onSuccess: ({ productName, quantity, yieldLabel }) => {
      setToast({
        message: `${logId ? 'Saved' : 'Logged'}: ${productName}, ${formatServings(quantity, yieldLabel)}`,
      });
      navigation.goBack();
    },
  });
  const { control } = form.methods;
  const producedOn = useController({ control, name: 'producedOn' });

  function closeAfterDelete(): void {
    setIsDeleting(false);
    form.closeForm();
    navigation.goBack();
  }

  return (
    <FormScreen title={title} form={form}>
      <ProductFields recipes={recipes} />
      <DayField
        label="Production date"
        value={producedOn.field.value}
        maximumDay={getLatestProductionDay(today)}
        error={producedOn.fieldState.error?.message}
        onChange={producedOn.field.onChange}
      />
      <BakerField />
      <StockReviewCard logId={logId} />
      <FormTextField control={control} name="notes" label="Notes" multiline />
      {logId !== undefined && (
        <DeleteButton onPress={() => setIsDeleting(true)} />
      )}
      {logId !== undefined && isDeleting && (
        <DeleteLogSheet
          logId={logId}
          onDeleted={closeAfterDelete}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
}
