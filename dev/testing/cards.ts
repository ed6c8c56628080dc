import fc from 'fast-check';
import { SCRIPT_IDS } from 'lipijodi-content';

import { NEW_CARD } from '@/learning/card';
import { teachingIds } from '@/learning/letters';
import { applyGrade } from '@/learning/scheduler';

import { seededRandom } from '../stand-ins/seeded-random';
import { DAY_MS, HOUR_MS, MINUTE_MS, NOW } from './time';

export { DAY_MS, HOUR_MS, MINUTE_MS, NOW };

export const TAMIL_TO_KANNADA = { knownScript: 'taml', targetScript: 'knda' };
export const DEVANAGARI_TO_BENGALI = { knownScript: 'deva', targetScript: 'beng' };
export const ALL_PAIRS = SCRIPT_IDS.flatMap((knownScript) =>
  SCRIPT_IDS.map((targetScript) => ({ knownScript, targetScript })),
).filter(({ knownScript, targetScript }) => knownScript !== targetScript);

/** A taught card on a ten-day interval, due now. */
export const reviewCard = (changes = {}) => ({
  ...NEW_CARD,
  state: 'review',
  intervalDays: 10,
  dueAt: NOW,
  reps: 4,
  lastGrade: 3,
  startedAt: NOW - 20 * DAY_MS,
  taught: true,
  ...changes,
});

/** Missed in a quiz an hour ago, before Review had taught it. */
export const QUIZZED_CARD = applyGrade(NEW_CARD, 'again', NOW - HOUR_MS);

export const cardsFor = (letters, card = reviewCard()) =>
  Object.fromEntries(letters.map((id) => [id, card]));

export const firstLetters = (count, script = 'knda') => teachingIds(script).slice(0, count);

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** What `run` gives with each of `count` random sources. */
export const overSeeds = (count, run) => times(count, (seed) => run(seededRandom(seed)));

/** A script with any of its letters, most often only a few. */
export const anyLetters = fc.constantFrom(...SCRIPT_IDS).chain((script) =>
  fc.record({
    script: fc.constant(script),
    letters: fc.oneof(
      fc.subarray(firstLetters(10, script)),
      fc.subarray(teachingIds(script), { maxLength: 6 }),
      fc.subarray(teachingIds(script)),
    ),
  }),
);
