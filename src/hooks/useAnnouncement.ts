import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const SETTLE_DELAY_MS = 700;

/** Speaks `text` through the screen reader once it has stopped changing. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (!text) return;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(text),
      SETTLE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);
}
