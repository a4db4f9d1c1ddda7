import { DISCARD_CONFIRMATION } from '../../../hooks/use-discard-guard';
import { useConfirm } from '../../../providers/ConfirmProvider';

/** Wraps a dialog's `onClose`, so that a stray tap on the scrim discards no input. */
export function useConfirmedClose(hasUnsavedInput: boolean, onClose: () => void) {
  const requestConfirmation = useConfirm();
  return async function requestClose() {
    const canClose = !hasUnsavedInput || (await requestConfirmation(DISCARD_CONFIRMATION));
    if (canClose) onClose();
  };
}
