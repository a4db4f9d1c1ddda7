import { useConfirm } from '../../../providers/ConfirmProvider';
import { useAppSession } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { Dialog } from '../../ui/modals/Dialog';

const FAILURES: Partial<Record<string, { title: string; message: string }>> = {
  unreachable: {
    title: 'Nothing was deleted',
    message: 'Wellmet can’t reach its server. Check your connection and try again.',
  },
  unauthenticated: {
    title: 'Nothing was deleted',
    message:
      'Sign in again from Settings first. If you’ve already deleted your account, only this phone is left to clear.',
  },
};
const UNCONFIRMED_FAILURE = {
  title: 'Deleting didn’t finish',
  message: 'The server didn’t confirm it, and your data is still on this phone. Please try again.',
};

interface DeletionFailureDialogProps {
  errorCode: string;
  onClose(): void;
}

export function DeletionFailureDialog({ errorCode, onClose }: DeletionFailureDialogProps) {
  const session = useAppSession();
  const requestConfirmation = useConfirm();

  async function confirmLocalErasure() {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: 'Clear only this phone?',
      message:
        'Your Wellmet data on this phone is deleted for good. This doesn’t remove your account or a cloud copy.',
      confirmLabel: 'Clear this phone',
      isDestructive: true,
    });
    if (isConfirmed) await session.eraseAccount('thisPhone');
  }

  return (
    <Dialog {...(FAILURES[errorCode] ?? UNCONFIRMED_FAILURE)} onClose={onClose}>
      <Button label="Go back" onPress={onClose} />
      <Button label="Clear only this phone" variant="plain" onPress={confirmLocalErasure} />
    </Dialog>
  );
}
