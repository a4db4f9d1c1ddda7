import type { Connection } from '@wellmet/core';
import { setFollowUpMuted } from '../../../../client/reminders/nudge-settings';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';

/** Returns the action that mutes or unmutes a follow-up. Muting offers Undo in a toast. */
export function useToggleMute({ id, cardSnapshot, isFollowUpMuted }: Connection): () => void {
  const account = useAccount();
  const showToast = useToast();
  const unmuteAction = useAsyncAction(() => setFollowUpMuted(account, id, false));
  const muteAction = useAsyncAction(async () => {
    await setFollowUpMuted(account, id, true);
    showToast({
      message: `Muted ${cardSnapshot.displayName}`,
      action: { label: 'Undo', onPress: unmuteAction.run },
    });
  });
  return isFollowUpMuted ? unmuteAction.run : muteAction.run;
}
