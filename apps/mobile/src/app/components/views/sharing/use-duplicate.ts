import { useFocusEffect } from '@react-navigation/native';
import { createContactMatcher, findMatchCandidates, type Contact } from '@wellmet/core';
import { useCallback, useMemo, useState } from 'react';
import { useRecord } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';

/**
 * The saved connection that `contact` matches. It is looked up on focus, not on every change,
 * because saving `contact` would make it match itself while the screen closes.
 */
export function useDuplicate(contact: Contact) {
  const { connections } = useAccount().records;
  const [candidates, setCandidates] = useState(connections.getAll);
  const [isRejected, setIsRejected] = useState(false);
  useFocusEffect(useCallback(() => setCandidates(connections.getAll()), [connections]));
  const match = useMemo(
    () => createContactMatcher(findMatchCandidates(candidates, contact)).findMatch(contact),
    [candidates, contact],
  );

  return {
    duplicate: useRecord('connections', isRejected ? undefined : match?.id),
    rejectDuplicate: () => setIsRejected(true),
  };
}
