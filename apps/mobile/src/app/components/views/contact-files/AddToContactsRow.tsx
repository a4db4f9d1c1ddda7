import type { Connection } from '@wellmet/core';
import BookUser from 'lucide-react-native/icons/book-user';
import { ActivityIndicator } from 'react-native';
import { addToDeviceContacts } from '../../../../client/contact-files/add-to-device-contacts';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';
import { colors } from '../../../theme';
import { ListRow } from '../../ui/elements/ListRow';

const OUTCOME_TOASTS = {
  created: { message: 'Added to your contacts' },
  updated: { message: 'Already in your contacts. The missing details were added.' },
  unchanged: { message: 'Already in your contacts' },
  permissionDenied: { message: 'Allow access to your contacts to add this person.', tone: 'error' },
} as const;
const ERROR_MESSAGES = { default: 'Your contacts couldn’t be updated. Please try again.' };

export function AddToContactsRow({ connection }: { connection: Connection }) {
  const account = useAccount();
  const showToast = useToast();
  const requestConfirmation = useConfirm();

  const addAction = useAsyncAction(async () => {
    const outcome = await addToDeviceContacts(account, connection);
    if (outcome !== 'permissionBlocked') return showToast(OUTCOME_TOASTS[outcome]);
    const shouldOpenSettings = await requestConfirmation({
      title: 'Contacts access is off',
      message: 'To add this person, allow Contacts in Settings. Your contacts stay on your phone.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await account.services.linking.openAppSettings();
  }, ERROR_MESSAGES);

  return (
    <ListRow
      icon={BookUser}
      title="Add to contacts"
      trailing={addAction.isRunning && <ActivityIndicator color={colors.text} />}
      onPress={addAction.run}
    />
  );
}
