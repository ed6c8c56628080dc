import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, Text } from 'react-native';

interface AnnouncerProps {
  message: string;
}

/** Tells a screen reader each new message. Browsers have no call for it, only a live region. */
export function Announcer({ message }: AnnouncerProps): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (Platform.OS !== 'web') return null;
  return (
    <Text role="status" aria-live="polite" className="absolute size-px overflow-hidden opacity-0">
      {message}
    </Text>
  );
}
