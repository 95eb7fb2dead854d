import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { createDraft } from '../domain/drafts/drafts';
import { succeed } from '../domain/result';
import { useRepository } from './useServices';
import { useWrite } from './useWrite';

export interface DraftWriter {
  /** Stores `content` after `delayMs`, or deletes the draft if `content` is null. */
  scheduleWrite: (content: unknown) => void;
  /** Enqueues the pending write now, ahead of any later action. */
  flushWrite: () => void;
}

/** A pending write is also flushed when the screen closes or the app leaves the foreground. */
export function useDraftWriter(draftId: string, delayMs: number): DraftWriter {
  const repository = useRepository();
  const runWrite = useWrite();

  const writer = useMemo<DraftWriter>(() => {
    let pending: {
      content: unknown;
      timer: ReturnType<typeof setTimeout>;
    } | null = null;

    function flushWrite(): void {
      if (!pending) {
        return;
      }
      const { content, timer } = pending;
      clearTimeout(timer);
      pending = null;
      const write =
        content === null
          ? repository.delete('drafts', draftId)
          : repository.save('drafts', createDraft(draftId, content));
      runWrite(() => write.then(succeed));
    }

    function scheduleWrite(content: unknown): void {
      if (pending) {
        clearTimeout(pending.timer);
      }
      pending = { content, timer: setTimeout(flushWrite, delayMs) };
    }

    return { scheduleWrite, flushWrite };
  }, [repository, runWrite, draftId, delayMs]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', writer.flushWrite);
    return () => {
      subscription.remove();
      writer.flushWrite();
    };
  }, [writer]);

  return writer;
}
