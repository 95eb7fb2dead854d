import { useErrorBoundary } from 'react-error-boundary';
import type { Reader } from '../domain/storage/reader';
import { useRepository } from './useServices';

/** Returns a function that runs a domain query once. It resolves to undefined if the read failed. */
export function useLazyQuery<Args extends unknown[], T>(
  read: (reader: Reader, ...args: Args) => Promise<T>,
): (...args: Args) => Promise<T | undefined> {
  const repository = useRepository();
  const { showBoundary } = useErrorBoundary();
  return async (...args) => {
    try {
      return await read(repository, ...args);
    } catch (error) {
      showBoundary(error);
      return undefined;
    }
  };
}
