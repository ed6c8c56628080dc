import { vi } from 'vitest';

import { OUTBOX_KEY } from '@/store/keys';

import { times } from './cards';

const numbersOf = (events) => events.map(({ props }) => props.correct);

/** Puts events numbered from 0 in the queue, as days offline would. */
export function queueEvents(app, count) {
  const events = times(count, (correct) => ({
    name: 'quiz_finished',
    props: { correct },
    at: new Date(app.now()).toISOString(),
  }));
  return app.outbox.overwrite(() => ({ installId: app.settings().installId, events }));
}

/** The numbers of the events in storage. */
export const queued = (app) => numbersOf(JSON.parse(app.stored()[OUTBOX_KEY] ?? '{}').events ?? []);

/** The numbers of the events in each batch that the app has tried to send. */
export const sent = (app) => app.stats.batches.map(({ events }) => numbersOf(events));

/** Starts the sender, and holds its first batch in flight until `answer` is called. */
export async function holdSend(app) {
  const held = await new Promise((started) => {
    vi.spyOn(app.stats, 'sendEvents').mockImplementationOnce(
      (_, signal) => new Promise((respond) => started({ signal, respond })),
    );
    void app.outbox.flush();
  });
  return {
    signal: held.signal,
    answer(delivery) {
      held.respond(delivery);
      return app.outbox.flush();
    },
  };
}
