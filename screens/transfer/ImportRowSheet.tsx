import { useEffect, useState, type ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import FormDisclosure from '../../components/form/FormDisclosure';
import FormTextField from '../../components/form/FormTextField';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import SheetActions from '../../components/SheetActions';
import {
  FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportField,
} from '../../domain/import/ingredients/fields';
import type {
  PreviewRow,
  RowEdit,
} from '../../domain/import/ingredients/previewImport';
import { succeed, type Result } from '../../domain/result';
import { useValidatedForm } from '../../hooks/useValidatedForm';

type RowForm = Record<ImportField, string>;

interface ImportRowSheetProps {
  row: PreviewRow;
  /** Fails if the edited row still has a problem. */
  onSubmit: (edit: RowEdit) => Promise<Result<null>>;
  onClose: () => void;
}

const BLANK_FORM = Object.fromEntries(
  IMPORT_FIELDS.map(field => [field, '']),
) as RowForm;

/** The name and the fields at fault, or else every field that the row fills. */
function listMainFields(row: PreviewRow): ImportField[] {
  const fieldErrors = row.status === 'problem' ? row.problem.fieldErrors : {};
  const texts = Object.keys(fieldErrors).length > 0 ? fieldErrors : row.fields;
  return IMPORT_FIELDS.filter(field => field === 'name' || texts[field]);
}

export default function ImportRowSheet({
  row,
  onSubmit,
  onClose,
}: ImportRowSheetProps): ReactElement {
  const [mainFields] = useState(() => listMainFields(row));
  const otherFields = IMPORT_FIELDS.filter(
    field => !mainFields.includes(field),
  );
  const problem = row.status === 'problem' ? row.problem : null;
  const { methods, submitForm } = useValidatedForm({
    defaultValues: { ...BLANK_FORM, ...row.fields },
    parse: (fields: RowForm) => succeed({ fields, isSkipped: false }),
    submit: onSubmit,
    onSuccess: onClose,
  });
  const { control, setError } = methods;

  useEffect(() => {
    for (const field of IMPORT_FIELDS) {
      const message = problem?.fieldErrors[field];
      if (message) {
        setError(field, { message });
      }
    }
  }, [problem, setError]);

  function skipRow(): void {
    onClose();
    onSubmit({ fields: {}, isSkipped: true });
  }

  // Cells hold units and currency signs, so every field has the full keyboard.
  const renderField = (field: ImportField): ReactElement => (
    <FormTextField
      key={field}
      control={control}
      name={field}
      label={FIELD_LABELS[field]}
      autoCapitalize={
        field === 'name' || field === 'supplier' ? 'sentences' : 'none'
      }
      autoCorrect={false}
      onSubmitEditing={submitForm}
    />
  );
  const firstInvalidField = mainFields.find(
    field => problem?.fieldErrors[field],
  );

  return (
    <Sheet
      title={`Row ${row.rowNumber}`}
      onClose={onClose}
      onOpen={() => firstInvalidField && methods.setFocus(firstInvalidField)}
    >
      {problem && Object.keys(problem.fieldErrors).length === 0 && (
        <Notice tone="danger" message={problem.message} />
      )}
      {mainFields.map(renderField)}
      <FormDisclosure
        control={control}
        names={otherFields}
        caption="The other fields of this row"
      >
        {otherFields.map(renderField)}
      </FormDisclosure>
      <SheetActions
        confirmLabel={row.status === 'skipped' ? 'Include row' : 'Confirm'}
        extraAction={
          row.status !== 'skipped' && (
            <ActionButton label="Skip row" variant="text" onPress={skipRow} />
          )
        }
        onConfirm={submitForm}
        onCancel={onClose}
      />
    </Sheet>
  );
}
