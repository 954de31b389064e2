import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a phone's screen reader say the words whenever they change. iOS ignores `aria-live`, and
 * Android would speak twice with it, so a view that uses this takes only a role of status or alert.
 */
export function useAnnouncement(words: string | null | undefined): void {
  useEffect(() => {
    if (words) {
      AccessibilityInfo.announceForAccessibility(words);
    }
  }, [words]);
}
