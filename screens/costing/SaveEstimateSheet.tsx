import { useState, type ReactElement } from 'react';
import PromptSheet from '../../components/form/PromptSheet';
import SwitchRow from '../../components/SwitchRow';
import { saveEstimate } from '../../domain/costing/actions';
import type { EstimateInput } from '../../domain/costing/calculateEstimate';
import type { CostEstimate } from '../../domain/costing/records';
import { parseName } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useMoney } from '../../hooks/useMoney';

interface SaveEstimateSheetProps {
  input: EstimateInput;
  /** The open estimate, which saving replaces unless the user keeps it. */
  estimate: CostEstimate | undefined;
  onSaved: (estimateId: string) => void;
  onClose: () => void;
}

export default function SaveEstimateSheet({
  input,
  estimate,
  onSaved,
  onClose,
}: SaveEstimateSheetProps): ReactElement {
  const { formatMoney } = useMoney();
  const runSave = useAction(saveEstimate);
  const [saveAsNew, setSaveAsNew] = useState(false);
  const replacedId = saveAsNew ? undefined : estimate?.id;
  return (
    <PromptSheet
      title={estimate ? 'Update estimate' : 'Save estimate'}
      field={{ label: 'Estimate name' }}
      initialText={estimate?.name}
      confirmLabel={replacedId ? "Replace with today's figures" : 'Save'}
      parse={parseName}
      submit={name => runSave(replacedId, name, input)}
      onSuccess={({ id }) => onSaved(id)}
      onClose={onClose}
    >
      {estimate && (
        <SwitchRow
          label="Save as a new estimate"
          caption={`Keeps the quote of ${formatMoney(estimate.price)} as it is.`}
          isOn={saveAsNew}
          onChange={setSaveAsNew}
        />
      )}
    </PromptSheet>
  );
}
