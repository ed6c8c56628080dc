import { randomUUID } from 'node:crypto';

import type { ScratchDatabase } from '../../dev/database';
import type { ServerProcess } from '../../dev/server';
import { dataPath, EVENTS_PATH, type EventBatch, type StatsEvent } from '../src/contract';

/** A batch from a new install: one review a day, as the app would report it. */
export function sampleBatch(size: number): EventBatch {
  const events = Array.from({ length: size }, (_, day) => ({
    name: 'review_finished',
    props: { known: 'taml', target: 'knda', answered: 12, correct: day % 12, introduced: 4 },
    at: new Date(Date.UTC(2026, 0, 1 + day)).toISOString(),
  }));
  return { installId: randomUUID(), events };
}

export function postBody(
  server: ServerProcess,
  body: RequestInit['body'],
  options?: RequestInit,
): Promise<Response> {
  const headers = { 'Content-Type': 'application/json' };
  return fetch(server.url + EVENTS_PATH, { method: 'POST', headers, body, ...options });
}

export function postBatch(
  server: ServerProcess,
  batch: EventBatch,
  options?: RequestInit,
): Promise<Response> {
  return postBody(server, JSON.stringify(batch), options);
}

export function deleteData(server: ServerProcess, installId: string): Promise<Response> {
  return fetch(server.url + dataPath(installId), { method: 'DELETE' });
}

export async function storedEvents(
  database: ScratchDatabase,
  installId: string,
): Promise<StatsEvent[]> {
  const rows = await database.query<Omit<StatsEvent, 'at'> & { at: Date }>(
    'select name, props, at from events where install_id = $1 order by at',
    [installId],
  );
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}
