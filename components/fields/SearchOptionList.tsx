import { useMemo, useState, type ReactElement } from 'react';
import { createSearch } from '../../domain/names';
import type { ChoiceProps, Option } from '../options';
import OptionList from './OptionList';

export interface SearchChoiceProps extends Omit<
  ChoiceProps<string>,
  'onChange'
> {
  onChange: (value: string, query: string) => void;
  searchPlaceholder: string;
  emptyMessage: string;
  /** Options derived from the search text, listed after the matches. */
  listExtraOptions?: (query: string) => Option<string>[];
}

interface SearchOptionListProps extends SearchChoiceProps {
  onClose: () => void;
}

export default function SearchOptionList({
  options,
  onChange,
  searchPlaceholder,
  emptyMessage,
  listExtraOptions,
  ...listProps
}: SearchOptionListProps): ReactElement {
  const [query, setQuery] = useState('');
  const searchOptions = useMemo(
    () => createSearch(options, option => option.label),
    [options],
  );
  const trimmedQuery = query.trim();
  return (
    <OptionList
      {...listProps}
      options={[
        ...searchOptions(query),
        ...(listExtraOptions?.(trimmedQuery) ?? []),
      ]}
      onChange={value => onChange(value, trimmedQuery)}
      search={{
        placeholder: searchPlaceholder,
        emptyMessage,
        onChangeQuery: setQuery,
      }}
    />
  );
}
