import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRecords } from '../../../hooks/use-records';

export function useIsBlocked(peerUserId: string): boolean {
  return useRecords('blocks').some((block) => block.peerUserId === peerUserId);
}

/** Closes the screen once `peerUserId` is blocked, from this screen or from one above it. */
export function useLeaveWhenBlocked(peerUserId: string): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isBlocked = useIsBlocked(peerUserId);
  useEffect(() => {
    if (isFocused && isBlocked) navigation.goBack();
  }, [isBlocked, isFocused, navigation]);
}
