import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { Reader } from '../domain/storage/reader';
import { useRepository } from './useServices';

/** Reads once, on mount, for a screen that then owns the value. Returns undefined until then. */
export function useInitialQuery<Args extends unknown[], T>(
  read: (reader: Reader, ...args: Args) => Promise<T>,
  ...args: Args
): T | undefined {
  const repository = useRepository();
  const { showBoundary } = useErrorBoundary();
  const [initialArgs] = useState(args);
  const [value, setValue] = useState<T>();
  useEffect(() => {
    read(repository, ...initialArgs).then(setValue, showBoundary);
  }, [repository, read, initialArgs, showBoundary]);
  return value;
}
