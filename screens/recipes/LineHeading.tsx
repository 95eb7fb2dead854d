import type { ReactElement } from 'react';
import Typography from '../../components/Typography';

interface LineHeadingProps {
  heading: string;
}

export default function LineHeading({
  heading,
}: LineHeadingProps): ReactElement | null {
  return heading ? (
    <Typography variant="label" color="brand" role="heading" className="pt-4">
      {heading}
    </Typography>
  ) : null;
}
