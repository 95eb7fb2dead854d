import type { ReactElement } from 'react';
import Badge from './Badge';

export default function IncompleteBadge(): ReactElement {
  return <Badge label="incomplete" tone="warning" />;
}
