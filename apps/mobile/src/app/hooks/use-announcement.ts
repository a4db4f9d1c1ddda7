import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each new `text` to screen readers. `aria-live` has no effect on iOS or on <Text>. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
