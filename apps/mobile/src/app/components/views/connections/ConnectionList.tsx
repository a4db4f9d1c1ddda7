import type { FlashListRef } from '@shopify/flash-list';
import type { Connection } from '@wellmet/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useNowMs } from '../../../hooks/use-now-ms';
import { EmptyState } from '../../ui/elements/EmptyState';
import { RowList } from '../../ui/layout/RowList';
import { ConnectionRow } from './ConnectionRow';
import type { ConnectionSelection } from './use-connection-selection';

interface ConnectionListProps {
  connections: readonly Connection[];
  /** The search that produced `connections`. */
  query: string;
  /** The list scrolls to the top when this or `query` changes. */
  scrollResetKey?: string;
  /** Lets a long press start selection mode. */
  selection?: ConnectionSelection;
  /** Scrolls with the rows. */
  header?: ReactElement;
  emptyMessage?: string;
  /** A new identity renders every row again. */
  onPress(connection: Connection): void;
}

export const ConnectionList = memo(function ConnectionList({
  connections,
  query,
  scrollResetKey,
  selection,
  header,
  emptyMessage = 'Try a name, a company, a place or a word from your notes.',
  onPress,
}: ConnectionListProps) {
  const listRef = useRef<FlashListRef<Connection>>(null);
  const nowMs = useNowMs();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, scrollResetKey]);

  return (
    <RowList
      ref={listRef}
      data={connections}
      keyExtractor={(connection) => connection.id}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState icon={SearchX} title="No one found" message={emptyMessage} />}
      renderItem={({ item }) => (
        <ConnectionRow
          connection={item}
          query={query}
          nowMs={nowMs}
          isSelected={selection?.selectedIds?.has(item.id)}
          onPress={selection?.selectedIds ? selection.toggleConnection : onPress}
          onLongPress={selection?.toggleConnection}
        />
      )}
    />
  );
});
