import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '../../../../providers/ConfirmProvider';

/** Asks before any navigation removes the screen of a game in progress. */
export function useLeaveGuard(isInProgress: boolean): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();

  usePreventRemove(isInProgress, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Leave this game?',
      message: 'It ends for both of you, and nobody wins.',
      confirmLabel: 'Leave game',
      cancelLabel: 'Keep playing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
