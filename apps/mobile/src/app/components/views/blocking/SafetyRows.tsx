import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { blockUser, unblockUser } from '../../../../client/blocking/block-user';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';
import { ListRow } from '../../ui/elements/ListRow';
import { useIsBlocked } from './use-is-blocked';

interface SafetyRowsProps {
  peerUserId: string;
  displayName: string;
  /** Called once the user has chosen an action, so that an enclosing <Sheet> can close. */
  onAction?(): void;
}

/** Report, and Block or Unblock. Put it in a <RowGroup> or a <Sheet>. */
export function SafetyRows({ peerUserId, displayName, onAction }: SafetyRowsProps) {
  const navigation = useNavigation();
  const account = useAccount();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const isBlocked = useIsBlocked(peerUserId);

  function openReport() {
    onAction?.();
    navigation.navigate('Report', { peerUserId, displayName });
  }

  // `onAction` follows the write: Scan Confirm ignores its camera only while the sheet is open.
  const block = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Block ${displayName}?`,
      message:
        'You won’t see them nearby, and you can’t swap cards or play together. They aren’t told.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await blockUser(account, { peerUserId, displayName }).finally(onAction);
    showToast({ message: `${displayName} is blocked` });
  });

  const unblock = useAsyncAction(async () => {
    await unblockUser(account, peerUserId).finally(onAction);
    showToast({ message: `${displayName} is unblocked` });
  });

  return (
    <>
      <ListRow icon={Flag} title="Report" hasChevron onPress={openReport} />
      {isBlocked ? (
        <ListRow icon={UserRoundCheck} title="Unblock" onPress={unblock.run} />
      ) : (
        <ListRow icon={Ban} title="Block" isDestructive onPress={block.run} />
      )}
    </>
  );
}
