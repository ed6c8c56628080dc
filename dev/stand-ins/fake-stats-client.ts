import type { EventBatch } from 'lipijodi-backend/contract';

import type { Delivery, StatsClient } from '@/api/stats-client';

export type FakeStatsMode = 'succeed' | 'timeOut' | 'serverError' | 'offline' | 'badRequest';

export interface FakeStatsClient extends StatsClient {
  mode: FakeStatsMode;
  /** Every call, whatever came of it. */
  batches: EventBatch[];
  deletions: string[];
}

const DELIVERIES: Record<FakeStatsMode, Delivery> = {
  succeed: 'accepted',
  timeOut: 'postponed',
  serverError: 'postponed',
  offline: 'postponed',
  badRequest: 'refused',
};

export function createFakeStatsClient(timeoutMs = 10_000): FakeStatsClient {
  async function respond(signal?: AbortSignal): Promise<Delivery> {
    const { mode } = client;
    if (mode === 'timeOut') {
      await new Promise((resolve) => {
        const timer = setTimeout(resolve, timeoutMs);
        signal?.addEventListener('abort', () => resolve(clearTimeout(timer)));
      });
    }
    return DELIVERIES[mode];
  }

  const client: FakeStatsClient = {
    mode: 'succeed',
    batches: [],
    deletions: [],
    sendEvents: (batch, signal) => {
      client.batches.push(batch);
      return respond(signal);
    },
    requestDeletion: (installId) => {
      client.deletions.push(installId);
      return respond();
    },
  };
  return client;
}
