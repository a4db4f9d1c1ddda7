import { setJoinedRoom } from '../../../../client/events/room-membership';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';

export function useLeaveRoom(): () => Promise<void> {
  const account = useAccount();
  const showToast = useToast();
  return useAsyncAction(async () => {
    await setJoinedRoom(account, undefined);
    const hasLeft = await account.liveRoom.leaveRoom();
    showToast({
      message: hasLeft ? 'You left the room' : 'You’ll leave the room once you’re back online',
    });
  }).run;
}
