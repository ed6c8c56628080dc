import type { EventBatch } from 'lipijodi-backend/contract';

/** `refused` would fail again as it is; `postponed` may pass later. */
export type Delivery = 'accepted' | 'refused' | 'postponed';

export interface StatsClient {
  sendEvents: (batch: EventBatch, signal: AbortSignal) => Promise<Delivery>;
  requestDeletion: (installId: string) => Promise<Delivery>;
}
