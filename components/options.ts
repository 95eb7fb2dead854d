import type { Unit } from '../domain/units';

export interface Option<T extends string> {
  value: T;
  label: string;
  caption?: string;
}

/** Props shared by the controls that select one of several options. */
export interface ChoiceProps<T extends string> {
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
}

export function toOptions<T extends string>(
  labels: Record<T, string>,
): Option<T>[] {
  return (Object.keys(labels) as T[]).map(value => ({
    value,
    label: labels[value],
  }));
}

export function toUnitOptions(units: readonly Unit[]): Option<Unit>[] {
  return units.map(unit => ({ value: unit, label: unit }));
}

export function toNamedOptions(
  items: readonly { id: string; name: string }[],
): Option<string>[] {
  return items.map(({ id, name }) => ({ value: id, label: name }));
}
