import type { ComponentType } from 'react';

export interface DatePickerProps {
  /** Accessible name of the picker, for example "Production date". */
  label: string;
  /** Initially selected local date, as YYYY-MM-DD. */
  day: string;
  maximumDay?: string;
  onSelect: (day: string) => void;
  onDismiss: () => void;
}

export type PickFileResult =
  | { status: 'picked'; name: string; bytes: Uint8Array }
  | { status: 'tooLarge'; name: string }
  | { status: 'cancelled' };

export interface OutputFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Platform capabilities. Each entry point passes its implementation to App. */
export interface Device {
  /** Opens when mounted; the caller unmounts it after either callback. */
  DatePicker: ComponentType<DatePickerProps>;
  getCurrentTime(): Date;
  hideSplash(): void;
  /** Prevents the display from sleeping until the returned function is called. */
  keepScreenAwake(): () => void;
  shareText(text: string): Promise<void>;
  /** Opens the system file dialog. A file larger than `maxBytes` is not read. */
  pickFile(maxBytes: number): Promise<PickFileResult>;
  /** Opens the system save dialog and writes `file` to the selected location. */
  saveFile(file: OutputFile): Promise<'saved' | 'cancelled'>;
}
