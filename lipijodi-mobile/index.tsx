import '@expo/metro-runtime';
import '@/global.css';

import { registerRootComponent } from 'expo';

import { createHttpStatsClient } from '@/api/http-stats-client';
import { createDeviceServices } from '@/lib/device-services';
import type { Services } from '@/lib/services';
import { Root } from '@/root';
import { cacheForOffline } from '@/web/offline-cache';

const statsUrl = process.env.EXPO_PUBLIC_STATS_URL;

const services: Services = {
  ...createDeviceServices(),
  stats: statsUrl ? createHttpStatsClient(statsUrl) : null,
};

cacheForOffline();
registerRootComponent(() => <Root services={services} />);
