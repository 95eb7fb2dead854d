import { createContext } from 'react';

export interface ConfirmRequest {
  title: string;
  message: string;
  /** Without it, the sheet only informs and always resolves to false. */
  confirmLabel?: string;
  cancelLabel?: string;
}

export type RequestConfirmation = (request: ConfirmRequest) => Promise<boolean>;

export const ConfirmContext = createContext<RequestConfirmation | null>(null);
ConfirmContext.displayName = 'ConfirmContext';
