import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import IncompleteBadge from '../../components/IncompleteBadge';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import { readEstimates } from '../../domain/costing/queries';
import { formatTimestampDate } from '../../domain/days';
import { useMoney } from '../../hooks/useMoney';
import { useLimitedQuery } from '../../hooks/useLimitedQuery';

const PAGE_SIZE = 10;

interface SavedEstimateListProps {
  openEstimateId: string | undefined;
  onOpen: (estimateId: string) => void;
}

export default function SavedEstimateList({
  openEstimateId,
  onOpen,
}: SavedEstimateListProps): ReactElement | null {
  const { formatMoney } = useMoney();
  const {
    rows: estimates,
    hasMore,
    loadMore,
  } = useLimitedQuery(readEstimates, [], PAGE_SIZE);
  if (!estimates?.length) {
    return null;
  }
  return (
    <Section title="Saved estimates">
      <RowGroup>
        {estimates.map(({ id, name, savedAt, price, isIncomplete }) => (
          <ListRow
            key={id}
            icon={FileText}
            tone={id === openEstimateId ? 'brand' : 'neutral'}
            title={name}
            caption={
              id === openEstimateId
                ? 'Open above'
                : formatTimestampDate(savedAt)
            }
            value={formatMoney(price)}
            badge={isIncomplete && <IncompleteBadge />}
            onPress={id === openEstimateId ? undefined : () => onOpen(id)}
          />
        ))}
        {hasMore && (
          <ActionButton label="Show older" variant="text" onPress={loadMore} />
        )}
      </RowGroup>
    </Section>
  );
}
