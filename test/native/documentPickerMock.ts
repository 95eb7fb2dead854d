/** Mock of @react-native-documents/picker. */
export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

export const cancellationError = Object.assign(new Error('User canceled'), {
  code: errorCodes.OPERATION_CANCELED,
});

export function isErrorWithCode(error: unknown): boolean {
  return typeof error === 'object' && error !== null && 'code' in error;
}

export const pick = jest.fn();
export const releaseSecureAccess = jest.fn();
export const saveDocuments = jest.fn();
