import { z } from 'zod';

import { MAX_BATCH_EVENTS } from './contract';

const MAX_TEXT_CHARS = 64;
const MAX_PROPS = 16;

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const text = z
  .string()
  .max(MAX_TEXT_CHARS, `must be at most ${MAX_TEXT_CHARS} characters`)
  .regex(/^[^\0\p{Surrogate}]*$/u, 'must not hold NUL or a lone surrogate');

const name = text.min(1, 'must not be empty');

// zod would drop this key without a word, and two different events would become one.
const propKey = name.refine((key) => key !== '__proto__', 'must not be __proto__');

const props = z
  .record(
    propKey,
    z.union([text, z.number(), z.boolean(), z.null()], 'must be a string, number, boolean or null'),
    { error: (issue) => (issue.code === 'invalid_key' ? issue.issues[0] : 'must be an object') },
  )
  .refine((value) => Object.keys(value).length <= MAX_PROPS, `must have at most ${MAX_PROPS} keys`);

// A phone's clock may be years out, so this refuses only what PostgreSQL would reject or round.
const instant = z.iso
  .datetime({ offset: true, error: 'must be an ISO 8601 date and time with a zone', abort: true })
  .regex(/^(?!0000)/, 'must be in the year 0001 or later')
  .regex(/^(?!.*\.\d{7})/, 'must have at most six decimals of a second')
  .regex(/(Z|[+-](0\d|1[0-5]):\d\d)$/, 'must be less than 16 hours from UTC');

const statsEventSchema = z.object({ name, props, at: instant });

// One spelling per install, so that its lock, tombstone and rate limit cannot be missed.
export const installSchema = z.object({ installId: z.guid('must be a UUID').toLowerCase() });

// Compiled, because checking a batch is otherwise the larger part of the server's work.
export const eventBatchSchema = z.compile(
  installSchema.extend({
    // Counted first, so that thousands of tiny bad events are not each examined.
    events: z
      .array(z.unknown())
      .max(MAX_BATCH_EVENTS, `must hold at most ${MAX_BATCH_EVENTS} events`)
      .pipe(z.array(statsEventSchema)),
  }),
  { strict: true },
);

export type StatsEvent = z.infer<typeof statsEventSchema>;
export type EventBatch = z.infer<typeof eventBatchSchema>;
