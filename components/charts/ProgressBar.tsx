import type { ReactElement } from 'react';
import type { ColorName } from '../../theme/palette';
import StackedBar from './StackedBar';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export default function ProgressBar({
  fraction,
  color = 'success',
}: ProgressBarProps): ReactElement {
  return <StackedBar segments={[{ fraction, color }]} />;
}
