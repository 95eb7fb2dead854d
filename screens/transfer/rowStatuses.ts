import type { RowStatus } from '../../domain/import/ingredients/previewImport';
import type { Tone } from '../../theme/tones';

export const ROW_STATUS_BADGES: Record<
  RowStatus,
  { label: string; tone: Tone }
> = {
  problem: { label: 'Problem', tone: 'danger' },
  changed: { label: 'Changed', tone: 'warning' },
  new: { label: 'New', tone: 'success' },
  unchanged: { label: 'Unchanged', tone: 'neutral' },
  skipped: { label: 'Skipped', tone: 'neutral' },
};

/** In list order: the rows that need the most attention come first. */
export const ROW_STATUSES = Object.keys(ROW_STATUS_BADGES) as RowStatus[];
