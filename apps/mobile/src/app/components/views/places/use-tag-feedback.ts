import type { Place } from '@wellmet/core';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useToast } from '../../../providers/ToastProvider';

/** Returns a function that tells the user that a place is now in Been. */
export function useTagFeedback(): (place: Place) => void {
  const showToast = useToast();
  return ({ name }) => {
    void notificationAsync(NotificationFeedbackType.Success);
    showToast({ message: `Tagged ${name}` });
  };
}
