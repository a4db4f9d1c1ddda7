import { useAsyncAction } from '../../../hooks/use-async-action';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';

export function useSyncActions() {
  const { syncEngine } = useAccount();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  const enableSync = useAsyncAction(syncEngine.enableSync, {
    unreachable: 'Turning on sync needs a connection.',
  });
  const removeCloudCopy = useAsyncAction(
    async () => {
      await syncEngine.removeCloudCopy();
      showToast({ message: 'Cloud copy removed' });
    },
    {
      unreachable: 'Wellmet can’t connect, so your cloud copy is still there. Try again later.',
      unavailable: 'Wellmet couldn’t confirm that your cloud copy is gone. Please try again.',
    },
  );

  async function offerRemoval() {
    const isConfirmed = await requestConfirmation({
      title: 'Remove the cloud copy?',
      message:
        'Everything on this phone stays. Your other phones stop syncing, and anything that’s only in the cloud is lost.',
      confirmLabel: 'Remove cloud copy',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await removeCloudCopy.run();
  }

  const disableSync = useAsyncAction(async () => {
    await syncEngine.disableSync();
    await offerRemoval();
  });

  return {
    setSyncEnabled: (isEnabled: boolean) => (isEnabled ? enableSync.run() : disableSync.run()),
    isEnabling: enableSync.isRunning,
    offerRemoval,
    isRemoving: removeCloudCopy.isRunning,
  };
}
