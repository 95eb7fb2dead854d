import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { Reader } from '../domain/storage/reader';
import { useRepository } from './useServices';
import { useStableValue } from './useStableValue';

/**
 * Observes a domain query. Returns undefined until the first result, and the
 * previous result while changed `args` are being read.
 */
export function useLiveQuery<Args extends unknown[], T>(
  read: (reader: Reader, ...args: Args) => Promise<T>,
  ...args: Args
): T | undefined {
  const repository = useRepository();
  const { showBoundary } = useErrorBoundary();
  const stableArgs = useStableValue(args);
  const [value, setValue] = useState<T>();

  useEffect(
    () =>
      repository.observe(reader => read(reader, ...stableArgs), {
        onValue: setValue,
        onError: showBoundary,
      }),
    [repository, read, stableArgs, showBoundary],
  );
  return value;
}
