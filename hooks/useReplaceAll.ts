import type { ReportProgress } from '../domain/progress';
import { succeed, type Result } from '../domain/result';
import type { Snapshot } from '../domain/storage/tables';
import { useRepository } from './useServices';
import { useWrite } from './useWrite';

export function useReplaceAll(): (
  snapshot: Snapshot,
  reportProgress?: ReportProgress,
) => Promise<Result<void>> {
  const repository = useRepository();
  const runWrite = useWrite();
  return (snapshot, reportProgress) =>
    runWrite(() =>
      repository.replaceAll(snapshot, reportProgress).then(succeed),
    );
}
