import { succeed, type Result } from '../domain/result';
import type { Snapshot } from '../domain/storage/tables';
import { useRepository } from './useServices';
import { useWrite } from './useWrite';

export function useReplaceAll(): (snapshot: Snapshot) => Promise<Result<void>> {
  const repository = useRepository();
  const runWrite = useWrite();
  return snapshot =>
    runWrite(() => repository.replaceAll(snapshot).then(succeed));
}
