import '@expo/metro-runtime';
import '@/global.css';

import { registerRootComponent, reloadAppAsync } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createDeviceServices } from '@/lib/device-services';
import type { Services } from '@/lib/services';
import { Root } from '@/root';

import { ClockBar } from './demo/clock-bar';
import { createDemoStorage } from './demo/demo-storage';
import { createMovableClock } from './demo/movable-clock';
import { createFakeStatsClient } from './stand-ins/fake-stats-client';
import { createManualEvent } from './stand-ins/manual-event';

const device = createDeviceServices();
const storage = createDemoStorage(device.storage);
const clock = createMovableClock(storage);

// To the app, a jump of the clock is a return after some time away.
const onForeground = createManualEvent();
device.onForeground(onForeground.fire);
clock.subscribe(onForeground.fire);

const services: Services = {
  ...device,
  storage,
  stats: createFakeStatsClient(),
  now: () => Date.now() + clock.getState().aheadMs,
  onForeground,
};

async function startOver(): Promise<void> {
  await storage.startOver();
  await reloadAppAsync();
}

registerRootComponent(() => (
  <SafeAreaProvider>
    <Root services={services} />
    <ClockBar clock={clock} onStartOver={startOver} />
  </SafeAreaProvider>
));
