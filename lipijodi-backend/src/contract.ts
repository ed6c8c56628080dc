// The app imports this file. Only types come from the schemas, which keeps zod out of its bundle.
export type { EventBatch, StatsEvent } from './wire-schemas';

export const EVENTS_PATH = '/events';
export const HEALTH_PATH = '/health';

export function dataPath(installId: string): string {
  return `/data/${installId}`;
}

export const MAX_BATCH_EVENTS = 100;
export const MAX_BODY_BYTES = 64 * 1024;
