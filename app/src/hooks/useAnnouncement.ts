import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say the text when it appears or changes. Only a browser does so for `role="alert"`. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    // A browser has no such method.
    if (text) AccessibilityInfo.announceForAccessibilityWithOptions?.(text, { queue: true });
  }, [text]);
}
