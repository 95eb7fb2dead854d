import { useState, type ReactElement } from 'react';
import DeleteButton from '../../components/DeleteButton';
import FieldRow from '../../components/fields/FieldRow';
import FormScreen from '../../components/form/FormScreen';
import FormTextField from '../../components/form/FormTextField';
import PromptSheet from '../../components/form/PromptSheet';
import Typography from '../../components/Typography';
import {
  createInitialSnapshot,
  DELETE_CONFIRMATION,
  parseDeleteConfirmation,
  parseSettingsForm,
  toSettingsForm,
  updateSettings,
} from '../../domain/settings/settings';
import { useAction } from '../../hooks/useAction';
import { useReplaceAll } from '../../hooks/useReplaceAll';
import { useSettings, useToast } from '../../hooks/useServices';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { RouteProps } from '../../navigation/types';
import SpreadsheetSection from '../transfer/SpreadsheetSection';
import BackupSection from './BackupSection';

export default function SettingsScreen({
  navigation,
}: RouteProps<'Settings'>): ReactElement {
  const settings = useSettings();
  const { setToast } = useToast();
  const runUpdate = useAction(updateSettings);
  const replaceAll = useReplaceAll();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useValidatedForm({
    defaultValues: toSettingsForm(settings),
    parse: values => parseSettingsForm(values, settings),
    submit: runUpdate,
    onSuccess: () => closeScreen('Settings saved'),
  });
  const { control } = form.methods;

  function closeScreen(message: string): void {
    form.closeForm();
    setToast({ message });
    navigation.popToTop();
  }

  return (
    <FormScreen title="Settings" form={form}>
      <FieldRow>
        <FormTextField
          control={control}
          name="currencySymbol"
          label="Currency symbol"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
        />
        <FormTextField
          control={control}
          name="defaultMarginPct"
          label="Default margin %"
          isNumeric
        />
      </FieldRow>
      <BackupSection onRestored={() => closeScreen('Backup restored')} />
      <SpreadsheetSection />
      <DeleteButton
        label="Delete all data"
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <PromptSheet
          title="Delete all data?"
          field={{
            label: `Type ${DELETE_CONFIRMATION} to confirm`,
            autoCapitalize: 'characters',
            autoCorrect: false,
          }}
          confirmLabel="Delete everything"
          isDestructive
          parse={parseDeleteConfirmation}
          submit={() => replaceAll(createInitialSnapshot())}
          onSuccess={() => closeScreen('All data deleted')}
          onClose={() => setIsDeleting(false)}
        >
          <Typography>
            Every recipe, ingredient, batch, estimate and checklist is erased
            from this phone. Only a backup can bring them back.
          </Typography>
        </PromptSheet>
      )}
    </FormScreen>
  );
}
