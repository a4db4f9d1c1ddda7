import LogOut from 'lucide-react-native/icons/log-out';
import { useStore } from 'zustand';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useAppSession } from '../../../providers/contexts';
import { IconButton } from '../../ui/buttons/IconButton';
import { RestoreGate } from '../sync/RestoreGate';
import { ProfileEditor } from './ProfileEditor';

/** The navigator replaces this screen with Home as soon as a profile exists. */
export function ProfileSetupScreen() {
  const session = useAppSession();
  const requestConfirmation = useConfirm();
  const displayName = useStore(session.store, (state) =>
    state.status === 'signedIn' ? state.providerDisplayName : undefined,
  );

  const signOut = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Use another account?',
      message: 'This card hasn’t been saved.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await session.signOut();
  });

  return (
    <RestoreGate>
      <ProfileEditor
        title="Your card"
        headerLeft={<IconButton icon={LogOut} label="Use another account" onPress={signOut.run} />}
        initialProfile={{ displayName }}
      />
    </RestoreGate>
  );
}
