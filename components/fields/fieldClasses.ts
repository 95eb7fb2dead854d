import clsx from 'clsx';

export function getFieldClasses(error: string | undefined): string {
  return clsx(
    'min-h-[52px] rounded-field border bg-card',
    error ? 'border-danger' : 'border-outline',
  );
}
