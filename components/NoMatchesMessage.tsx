import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import ActionButton from './ActionButton';
import EmptyMessage from './EmptyMessage';
import ScrollContent from './ScrollContent';

interface NoMatchesMessageProps {
  message?: string;
  onClear: () => void;
}

export default function NoMatchesMessage({
  message = 'Check the spelling, or try a shorter search.',
  onClear,
}: NoMatchesMessageProps): ReactElement {
  return (
    <ScrollContent>
      <EmptyMessage icon={SearchX} title="Nothing matches" message={message}>
        <ActionButton label="Show all" variant="secondary" onPress={onClear} />
      </EmptyMessage>
    </ScrollContent>
  );
}
