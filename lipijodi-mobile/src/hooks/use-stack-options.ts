import type { NativeStackNavigationOptions } from 'expo-router';

import { useColors } from '@/hooks/use-colors';

/** Screens draw their own headers. The colour keeps a transition from flashing white in the dark. */
export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, contentStyle: { backgroundColor: useColors().background } };
}
