import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { createDraft } from '../domain/drafts/drafts';
import { useRepository, useToast } from './useServices';
import { toWriteFailure } from './useWrite';

/** Longer than the gap between keystrokes, so that typing is not interrupted by writes. */
const TYPING_DELAY_MS = 400;

interface DraftWriter {
  /** Stores `content` after `delayMs`, or deletes the draft if `content` is null. */
  scheduleWrite: (content: unknown) => void;
  /** Enqueues the pending write now, ahead of any later action. */
  flushWrite: () => void;
}

/** A pending write is also flushed when the screen closes or the app leaves the foreground. */
export function useDraftWriter(
  draftId: string,
  delayMs = TYPING_DELAY_MS,
): DraftWriter {
  const repository = useRepository();
  const { setToast } = useToast();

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
      write.catch(error =>
        setToast({ message: toWriteFailure(error).message }),
      );
    }

    function scheduleWrite(content: unknown): void {
      if (pending) {
        clearTimeout(pending.timer);
      }
      pending = { content, timer: setTimeout(flushWrite, delayMs) };
    }

    return { scheduleWrite, flushWrite };
  }, [repository, setToast, draftId, delayMs]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', writer.flushWrite);
    return () => {
      subscription.remove();
      writer.flushWrite();
    };
  }, [writer]);

  return writer;
}
