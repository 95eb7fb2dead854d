import { useState, type ReactElement } from 'react';
import Sheet from '../components/Sheet';
import SheetActions from '../components/SheetActions';
import type { DatePickerProps } from '../services/device';

export default function BrowserDatePicker({
  label,
  day,
  maximumDay = '9999-12-31',
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [input, setInput] = useState<HTMLInputElement | null>(null);
  return (
    <Sheet title={label} onClose={onDismiss}>
      <input
        ref={setInput}
        type="date"
        required
        aria-label={label}
        defaultValue={day}
        min="1970-01-01"
        max={maximumDay}
        className="h-[52px] rounded-field border border-outline bg-card px-3.5 font-body text-strong"
      />
      <SheetActions
        confirmLabel="Done"
        onConfirm={() => input?.reportValidity() && onSelect(input.value)}
        onCancel={onDismiss}
      />
    </Sheet>
  );
}
