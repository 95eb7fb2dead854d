import { useCallback } from 'react';
import type { Result } from '../domain/result';
import type { Action } from '../domain/storage/action';
import { useRepository } from './useServices';
import { useWrite } from './useWrite';

/** Returns a function that executes a domain action as one batch. It never rejects. */
export function useAction<Args extends unknown[], T>(
  createAction: (...args: Args) => Action<T>,
): (...args: Args) => Promise<Result<T>> {
  const repository = useRepository();
  const runWrite = useWrite();
  return useCallback(
    (...args) => runWrite(() => repository.execute(createAction(...args))),
    [repository, runWrite, createAction],
  );
}
