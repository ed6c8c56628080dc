import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { ServicesProvider } from '@/hooks/use-services';
import type { Services } from '@/lib/services';

const routes = require.context('./app', true, /\.tsx$/);

// The root layout hides the splash as soon as storage has been read.
void preventAutoHideAsync();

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
