import { useCallback } from 'react';
import { fail, type Result } from '../domain/result';
import { useToast } from './useServices';

const WRITE_FAILED_MESSAGE = "Couldn't save — try again";

export type RunWrite = <T>(
  write: () => Promise<Result<T>>,
) => Promise<Result<T>>;

/** Turns a rejected write into a failure, and shows any failure that belongs to no field as a toast. */
export function useWrite(): RunWrite {
  const { setToast } = useToast();
  return useCallback<RunWrite>(
    async write => {
      setToast(null);
      const result = await write().catch(error => {
        console.warn('Write failed', error);
        return fail(WRITE_FAILED_MESSAGE);
      });
      if (!result.ok && Object.keys(result.fieldErrors).length === 0) {
        setToast({ message: result.message });
      }
      return result;
    },
    [setToast],
  );
}
