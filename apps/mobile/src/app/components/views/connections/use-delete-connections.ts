import { formatCount } from '@wellmet/core';
import { deleteConnections } from '../../../../client/connections/delete-connections';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';

/** An action that asks for confirmation, then deletes the connections. */
export function useDeleteConnections(connectionIds: readonly string[], onDeleted: () => void) {
  const account = useAccount();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  function formatSubject(): string {
    const [firstId = ''] = connectionIds;
    const firstName = account.records.connections.get(firstId)?.cardSnapshot.displayName;
    return connectionIds.length === 1 && firstName
      ? firstName
      : formatCount(connectionIds.length, 'person', 'people');
  }

  return useAsyncAction(
    async () => {
      const subject = formatSubject();
      const isConfirmed = await requestConfirmation({
        title: `Delete ${subject}?`,
        message: 'Your notes, meetups and reminders for them go too. This can’t be undone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteConnections(account, connectionIds);
      onDeleted();
      showToast({ message: `Deleted ${subject}` });
    },
    { storageFailed: 'That wasn’t deleted. Free up some space on your phone and try again.' },
  );
}
