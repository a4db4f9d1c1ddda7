import { useNavigation } from '@react-navigation/native';
import type { Connection } from '@wellmet/core';
import { useCallback, useSyncExternalStore } from 'react';
import { getVisibleConnections } from '../../../../client/connections/visible-connections';
import { useAccount } from '../../../providers/contexts';

/**
 * Every connection except blocked people, in no particular order. A covered screen renders a change
 * when it regains focus, so that a note saved on the screen above does not rebuild its lists.
 */
export function useVisibleConnections(): readonly Connection[] {
  const account = useAccount();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => {
      const notifyIfFocused = () => navigation.isFocused() && listener();
      const subscriptions = [
        account.records.connections.store.subscribe(notifyIfFocused),
        account.records.blocks.store.subscribe(listener),
        navigation.addListener('focus', listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [account, navigation],
  );
  return useSyncExternalStore(subscribe, () => getVisibleConnections(account));
}
