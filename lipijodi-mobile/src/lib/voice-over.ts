import { AccessibilityInfo, Platform } from 'react-native';

/** For text that is also in an `aria-live` region, which Android and browsers read but iOS does not. */
export function tellVoiceOver(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
