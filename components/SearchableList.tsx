import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { getId } from '../domain/collections';
import type { NameSearch } from '../hooks/useNameSearch';
import SearchField from './fields/SearchField';
import NoMatchesMessage from './NoMatchesMessage';
import Separator from './Separator';
import VirtualList from './VirtualList';

interface SearchableListProps<T> {
  searchLabel: string;
  search: NameSearch<T>;
  renderItem: ListRenderItem<T>;
  /** Shown under the search field. */
  toolbar?: ReactNode;
  /** A further filter that is currently applied to the searched items. */
  activeFilter?: { emptyMessage: string; onClear: () => void };
}

export default function SearchableList<T extends { id: string }>({
  searchLabel,
  search: { query, setQuery, matches },
  renderItem,
  toolbar,
  activeFilter,
}: SearchableListProps<T>): ReactElement {
  function showAllItems(): void {
    setQuery('');
    activeFilter?.onClear();
  }

  return (
    <>
      <View className="gap-2 px-5 pb-1">
        <SearchField
          label={searchLabel}
          value={query}
          onChangeText={setQuery}
        />
        {toolbar}
      </View>
      {matches.length === 0 ? (
        <NoMatchesMessage
          message={query === '' ? activeFilter?.emptyMessage : undefined}
          onClear={showAllItems}
        />
      ) : (
        <VirtualList
          data={matches}
          resetKey={`${query}/${Boolean(activeFilter)}`}
          keyExtractor={getId}
          renderItem={renderItem}
          ItemSeparatorComponent={Separator}
        />
      )}
    </>
  );
}
