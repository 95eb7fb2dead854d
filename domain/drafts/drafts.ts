import * as v from 'valibot';
import type { Reader } from '../storage/reader';
import type { Draft } from './records';

export function createDraft(id: string, content: unknown): Draft {
  return { id, content: JSON.stringify(content) };
}

/** Returns null if the draft is absent or does not match `contentSchema`. */
export async function readDraft<T>(
  reader: Reader,
  id: string,
  contentSchema: v.GenericSchema<unknown, T>,
): Promise<T | null> {
  const draft = await reader.get('drafts', id);
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), contentSchema),
    draft?.content,
  );
  return result.success ? result.output : null;
}
