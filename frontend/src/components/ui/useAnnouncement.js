import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `text`, because iOS ignores `aria-live`. A falsy `text` is skipped. */
export function announceText(text) {
  if (text && Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }
}

/** Announces `text` on mount and after each change. */
export function useAnnouncement(text) {
  useEffect(() => announceText(text), [text]);
}
