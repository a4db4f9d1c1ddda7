import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@wellmet/core';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { ActivityIndicator } from 'react-native';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useAccount, useAppSession } from '../../../providers/contexts';
import { colors } from '../../../theme';
import { ListRow } from '../../ui/elements/ListRow';
import { RowGroup } from '../../ui/elements/RowGroup';
import { Section } from '../../ui/layout/Section';

function getSignOutMessage(pendingCount: number): string {
  const message =
    'Your data stays on this phone, hidden from other accounts. Reminders stop until you sign in again.';
  if (pendingCount === 0) return message;
  return `${message} ${formatCount(pendingCount, 'change')} won’t sync until then.`;
}

export function AccountSettings() {
  const navigation = useNavigation();
  const session = useAppSession();
  const { liveRoom, syncEngine } = useAccount();
  const requestConfirmation = useConfirm();

  const signOut = useAsyncAction(async () => {
    await liveRoom.leaveRoom();
    await session.signOut();
  });

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: getSignOutMessage(syncEngine.store.getState().pendingCount),
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await signOut.run();
  }

  return (
    <Section title="Account">
      <RowGroup>
        <ListRow
          icon={LogOut}
          title="Sign out"
          trailing={signOut.isRunning && <ActivityIndicator color={colors.text} />}
          onPress={confirmSignOut}
        />
        <ListRow
          icon={Trash}
          title="Delete all data"
          isDestructive
          hasChevron
          onPress={() => navigation.navigate('DeleteData', {})}
        />
      </RowGroup>
    </Section>
  );
}
