import { sortConnections, type Connection } from '@wellmet/core';
import { useMemo } from 'react';
import { SearchField } from '../../ui/inputs/SearchField';
import { ConnectionList } from './ConnectionList';
import { useConnectionSearch } from './use-connection-search';

interface ConnectionPickerProps {
  connections: readonly Connection[];
  onPick(connection: Connection): void;
}

/** A searchable list, most recent first. Put it in a <Screen isScrollable={false}>. */
export function ConnectionPicker({ connections, onPick }: ConnectionPickerProps) {
  const sortedConnections = useMemo(() => sortConnections(connections, 'recent'), [connections]);
  const { query, setQuery, results, resultsQuery } = useConnectionSearch(sortedConnections);
  return (
    <>
      <SearchField label="Search people" query={query} onQueryChange={setQuery} />
      <ConnectionList connections={results} query={resultsQuery} onPress={onPick} />
    </>
  );
}
