import { useFocusEffect } from '@react-navigation/native';
import type { Connection } from '@wellmet/core';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export interface ConnectionSelection {
  /** Undefined outside selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  /** Enters selection mode with exactly these ids. */
  selectIds(connectionIds: readonly string[]): void;
  /** Keeps its identity, so that one toggle renders one row. */
  toggleConnection(connection: Connection): void;
  endSelection(): void;
}

/** A selection survives a new search or filter. An id that leaves `connections` is dropped. */
export function useConnectionSelection(connections: readonly Connection[]): ConnectionSelection {
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>();
  const isSelecting = checkedIds !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setCheckedIds(undefined);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  const toggleConnection = useCallback(({ id }: Connection) => {
    setCheckedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);

  return useMemo(
    () => ({
      selectedIds:
        checkedIds && new Set(connections.map(({ id }) => id).filter((id) => checkedIds.has(id))),
      selectIds: (connectionIds) => setCheckedIds(new Set(connectionIds)),
      toggleConnection,
      endSelection: () => setCheckedIds(undefined),
    }),
    [checkedIds, connections, toggleConnection],
  );
}
