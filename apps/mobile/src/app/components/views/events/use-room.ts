import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ROOM_MEMBERSHIP } from '../../../../client/events/room-membership';
import type { RoomState } from '../../../../client/events/watch-room';
import { useAppState } from '../../../hooks/use-app-state';
import { useLocalValue } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';
import { useIsPro } from '../billing/use-pro-gate';

export function useIsInRoom(roomId: string | undefined): boolean {
  const { joinedRoomId } = useLocalValue(ROOM_MEMBERSHIP);
  return useIsPro() && roomId !== undefined && roomId === joinedRoomId;
}

/** Listens only while `roomId` is defined and the screen is visible. Undefined while connecting. */
export function useRoomState(roomId: string | undefined): RoomState | undefined {
  const { liveRoom } = useAccount();
  const isFocused = useIsFocused();
  const isVisible = useAppState() !== 'background' && isFocused;
  const [result, setResult] = useState<{ roomId: string; state: RoomState }>();
  // The state survives a covering screen, so that the list keeps its scroll position.
  if (result && result.roomId !== roomId) setResult(undefined);

  useEffect(() => {
    if (roomId === undefined || !isVisible) return;
    return liveRoom.watchRoom(roomId, (state) => setResult({ roomId, state }));
  }, [isVisible, liveRoom, roomId]);

  return result?.state;
}
