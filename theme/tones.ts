import type { ColorName } from './palette';

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'danger';

export const TEXT_CLASSES = {
  strong: 'text-strong',
  plain: 'text-plain',
  muted: 'text-muted',
  inverse: 'text-inverse',
  brand: 'text-brand',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
} satisfies Partial<Record<ColorName, string>>;

export type TextColor = keyof typeof TEXT_CLASSES;

/** A tinted background and the foreground that is readable on it. */
export const TONES: Record<
  Tone,
  { backgroundClass: string; color: TextColor }
> = {
  neutral: { backgroundClass: 'bg-well', color: 'plain' },
  brand: { backgroundClass: 'bg-brand-tint', color: 'brand' },
  success: { backgroundClass: 'bg-success-tint', color: 'success' },
  warning: { backgroundClass: 'bg-warning-tint', color: 'warning' },
  danger: { backgroundClass: 'bg-danger-tint', color: 'danger' },
};
