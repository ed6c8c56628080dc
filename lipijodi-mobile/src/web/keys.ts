import { useNavigation } from 'expo-router';
import { type KeyboardEvent as ReactKeyboardEvent, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Shortcuts for the screen in front, by lower-case `KeyboardEvent.key`. */
export function useKeys(actions: Record<string, (() => void) | undefined>): void {
  const navigation = useNavigation();

  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.key.toLowerCase()];
    if (!action || !navigation.isFocused() || event.ctrlKey || event.metaKey || event.altKey)
      return;
    event.preventDefault();
    // A key held down must not run through the cards.
    if (!event.repeat) action();
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    window.addEventListener('keydown', onKeyDown);
    return () => window.removeEventListener('keydown', onKeyDown);
  }, []);
}

/** `detail` is a browser's count of clicks, which is 0 when a key pressed the control. */
export function isKeyPress(event: object): boolean {
  return 'detail' in event && event.detail === 0;
}

/** Props for a radio or a switch, which react-native-web presses on Enter but not on Space. */
export function pressOnSpace(onPress: () => void): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown: (event: ReactKeyboardEvent): void => {
      if (event.key !== ' ') return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) onPress();
    },
  };
}
