import clsx from 'clsx';

export function getFieldClasses(
  error: string | undefined,
  isFocused = false,
): string {
  const borderClass = isFocused ? 'border-brand' : 'border-outline';
  return clsx(
    'min-h-[52px] rounded-field border bg-card',
    error ? 'border-danger' : borderClass,
  );
}
