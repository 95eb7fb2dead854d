import { useCallback } from 'react';
import { fail, type Failure, type Result } from '../domain/result';
import { useToast } from './useServices';

export function toWriteFailure(error: unknown): Failure {
  console.warn('Write failed', error);
  return fail("Couldn't save — try again");
}

type RunWrite = <T>(write: () => Promise<Result<T>>) => Promise<Result<T>>;

/** Turns a rejected write into a failure, and shows any failure that belongs to no field as a toast. */
export function useWrite(): RunWrite {
  const { setToast } = useToast();
  return useCallback<RunWrite>(
    async write => {
      setToast(null);
      const result = await write().catch(toWriteFailure);
      if (!result.ok && Object.keys(result.fieldErrors).length === 0) {
        setToast({ message: result.message });
      }
      return result;
    },
    [setToast],
  );
}
