export interface Success<T> {
  ok: true;
  value: T;
}

export interface Failure {
  ok: false;
  /** User-facing text. With several field errors, the first of them. */
  message: string;
  /** Messages keyed by field path, for example `lines.2.qty`. */
  fieldErrors: Record<string, string>;
}

export type Result<T> = Success<T> | Failure;

export function succeed<T>(value: T): Success<T> {
  return { ok: true, value };
}

export function fail(message: string): Failure {
  return { ok: false, message, fieldErrors: {} };
}

export function failField(field: string, message: string): Failure {
  return { ok: false, message, fieldErrors: { [field]: message } };
}

/** Returns every value, or every error with its key prepended to the field path. */
export function combineFields<T extends object>(results: {
  [K in keyof T]: Result<T[K]>;
}): Result<T> {
  const values: Record<string, unknown> = {};
  const fieldErrors: Record<string, string> = {};
  for (const [field, result] of Object.entries<Result<unknown>>(results)) {
    if (result.ok) {
      values[field] = result.value;
      continue;
    }
    const nestedErrors = Object.entries(result.fieldErrors);
    if (nestedErrors.length === 0) {
      fieldErrors[field] = result.message;
    }
    for (const [path, message] of nestedErrors) {
      fieldErrors[`${field}.${path}`] = message;
    }
  }
  const [message] = Object.values(fieldErrors);
  return message === undefined
    ? succeed(values as T)
    : { ok: false, message, fieldErrors };
}

/** Like `combineFields`, with each element's index as its key. */
export function combineList<T>(results: Result<T>[]): Result<T[]> {
  const combined = combineFields<Record<string, T>>(
    Object.fromEntries(results.entries()),
  );
  return combined.ok ? succeed(Object.values(combined.value)) : combined;
}

/** Merges two parsed groups of fields of the same form. */
export function mergeResults<A, B>(a: Result<A>, b: Result<B>): Result<A & B> {
  if (!a.ok) {
    return b.ok
      ? a
      : { ...a, fieldErrors: { ...a.fieldErrors, ...b.fieldErrors } };
  }
  return b.ok ? succeed({ ...a.value, ...b.value }) : b;
}
