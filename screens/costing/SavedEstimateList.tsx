import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import IncompleteBadge from '../../components/IncompleteBadge';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import { readEstimates } from '../../domain/costing/queries';
import { formatTimestampDate } from '../../domain/days';
import { useMoney } from '../../hooks/useMoney';
import { useLiveQuery } from '../../hooks/useLiveQuery';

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
  const [limit, setLimit] = useState(PAGE_SIZE);
  const estimates = useLiveQuery(readEstimates, limit + 1);
  if (!estimates?.length) {
    return null;
  }
  return (
    <Section title="Saved estimates">
      <RowGroup>
        {estimates
          .slice(0, limit)
          .map(({ id, name, savedAt, price, isIncomplete }) => (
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
        {estimates.length > limit && (
          <ActionButton
            label="Show older"
            variant="text"
            onPress={() => setLimit(limit * 2)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
