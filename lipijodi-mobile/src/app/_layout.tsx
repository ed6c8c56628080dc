import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { Toasts } from '@/components/ui/toasts';
import { useColors } from '@/hooks/use-colors';
import { useLaunch } from '@/hooks/use-launch';
import { useStores } from '@/hooks/use-services';
import { STACK_OPTIONS } from '@/lib/navigation';
import { useHasShownToast } from '@/lib/toasts';
import CrashScreen from '@/screens/trouble/crash-screen';
import UnreadableProfileScreen from '@/screens/trouble/unreadable-profile-screen';

export const unstable_settings = { screenErrorBoundary: CrashScreen };
export const ErrorBoundary = CrashScreen;

export default function RootLayout(): ReactNode {
  useLaunch();
  const { profile } = useStores();
  const loaded = useStore(profile, (state) => state.loaded);
  const fault = useStore(profile, (state) => state.fault);
  const hasShownToast = useHasShownToast();
  // What shows behind the screens during a transition.
  const { background } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };

  return (
    <GestureHandlerRootView>
      {fault && <UnreadableProfileScreen fault={fault} />}
      {loaded && !fault && (
        <ThemeProvider value={theme}>
          <Stack screenOptions={STACK_OPTIONS} />
        </ThemeProvider>
      )}
      {hasShownToast && <Toasts />}
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}
