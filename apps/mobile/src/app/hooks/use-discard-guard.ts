import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm, type ConfirmOptions } from '../providers/ConfirmProvider';

export const DISCARD_CONFIRMATION: ConfirmOptions = {
  title: 'Discard changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the back button, a swipe or any navigation removes a screen with unsaved input.
 * Call the returned function after saving, to leave without the question.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave = isDisabledRef.current || (await requestConfirmation(DISCARD_CONFIRMATION));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function disableDiscardGuard() {
    isDisabledRef.current = true;
  };
}
