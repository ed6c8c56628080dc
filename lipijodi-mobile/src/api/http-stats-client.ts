import { type AxiosResponse, create, isAxiosError } from 'axios';
import { dataPath, EVENTS_PATH } from 'lipijodi-backend/contract';

import type { Delivery, StatsClient } from '@/api/stats-client';

const TIMEOUT_MS = 10_000;

export function createHttpStatsClient(baseURL: string): StatsClient {
  const http = create({ baseURL, timeout: TIMEOUT_MS });
  return {
    sendEvents: (batch, signal) => deliveryOf(http.post(EVENTS_PATH, batch, { signal })),
    requestDeletion: (installId) => deliveryOf(http.delete(dataPath(installId))),
  };
}

async function deliveryOf(request: Promise<AxiosResponse>): Promise<Delivery> {
  try {
    await request;
    return 'accepted';
  } catch (error) {
    const status = (isAxiosError(error) && error.response?.status) || 0;
    return status >= 400 && status < 500 ? 'refused' : 'postponed';
  }
}
