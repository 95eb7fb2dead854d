import { useRef, useState } from 'react';
import type { ReportProgress } from '../domain/progress';
import { useToast } from './useServices';

interface ProgressTask {
  /** Null while no task is running. */
  progress: number | null;
  /** Ignored while a task is running. If `task` throws, `failureMessage` is shown as a toast. */
  runTask: (
    failureMessage: string,
    task: (reportProgress: ReportProgress) => Promise<void>,
  ) => Promise<void>;
}

export function useProgressTask(): ProgressTask {
  const { setToast } = useToast();
  const [progress, setProgress] = useState<number | null>(null);
  const isRunning = useRef(false);

  function reportProgress(fraction: number): Promise<void> {
    setProgress(fraction);
    return new Promise(resolve => setTimeout(resolve, 0));
  }

  return {
    progress,
    async runTask(failureMessage, task) {
      if (isRunning.current) {
        return;
      }
      isRunning.current = true;
      try {
        await task(reportProgress);
      } catch (error) {
        console.warn('Task failed', error);
        setToast({ message: failureMessage });
      } finally {
        isRunning.current = false;
        setProgress(null);
      }
    },
  };
}
