import type { ReactElement } from 'react';
import Typography from '../../components/Typography';
import type { RecipeLine } from '../../domain/recipes/records';
import { getNewHeading } from '../../domain/recipes/totals';

interface LineHeadingProps {
  lines: RecipeLine[];
  index: number;
}

export default function LineHeading({
  lines,
  index,
}: LineHeadingProps): ReactElement | null {
  const heading = getNewHeading(lines, index);
  return heading ? (
    <Typography variant="label" color="brand" role="heading" className="pt-4">
      {heading}
    </Typography>
  ) : null;
}
