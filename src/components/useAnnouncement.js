import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// iOS has no live regions, so a message that appears has to be announced explicitly.
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
