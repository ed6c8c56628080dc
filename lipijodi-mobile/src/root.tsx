import { isRunningInExpoGo } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync, setOptions } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { ServicesProvider } from '@/hooks/use-services';
import type { Services } from '@/lib/services';

const SPLASH_FADE_MS = 150;

const routes = require.context('./app', true, /\.tsx$/);

// The root layout hides the splash as soon as storage has been read.
void preventAutoHideAsync();
// Expo Go does not support setOptions, and logs a warning when it is called.
if (!isRunningInExpoGo()) setOptions({ duration: SPLASH_FADE_MS });

interface RootProps {
  services: Services;
}

export function Root({ services }: RootProps): ReactNode {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
