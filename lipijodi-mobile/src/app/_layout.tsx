import '@/global.css';

import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { Toasts } from '@/components/ui/toasts';
import { useLaunch } from '@/hooks/use-launch';
import { useStores } from '@/hooks/use-services';
import { useStackOptions } from '@/hooks/use-stack-options';
import CrashScreen from '@/screens/trouble/crash-screen';
import UnreadableProfileScreen from '@/screens/trouble/unreadable-profile-screen';

export const unstable_settings = { screenErrorBoundary: CrashScreen };

export default function RootLayout(): ReactNode {
  useLaunch();
  const { profile } = useStores();
  const loaded = useStore(profile, (state) => state.loaded);
  const fault = useStore(profile, (state) => state.fault);
  const screenOptions = useStackOptions();

  return (
    <GestureHandlerRootView>
      {fault && <UnreadableProfileScreen fault={fault} />}
      {loaded && !fault && <Stack screenOptions={screenOptions} />}
      <Toasts />
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}
