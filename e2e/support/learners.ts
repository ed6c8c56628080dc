import { randomUUID } from 'node:crypto';

import type { PhonemeId } from 'lipijodi-content';

import { type Card, type Cards, NEW_CARD, type ScriptPair } from '@/learning/card';
import type { Settings } from '@/store/format';
import { deckKey, PROFILE_KEY } from '@/store/keys';
import { activeCourseOf } from '@/store/profile';
import { createStores } from '@/store/stores';

import { sampleLearner } from '../../dev/sample-learner';
import { createFakeServices } from '../../dev/stand-ins/fake-services';
import { DAY_MS, MINUTE_MS, NOW } from '../../dev/testing/time';

export { DAY_MS, MINUTE_MS, NOW };

export const TAMIL_TO_TELUGU: ScriptPair = { knownScript: 'taml', targetScript: 'telu' };

/** A device's storage, by key. */
export type Stored = Record<string, string>;

interface Learner {
  /** The active course: Tamil → Kannada unless given. */
  pair?: ScriptPair;
  otherPairs?: ScriptPair[];
  /** Days of study so far. */
  days?: number;
  cards?: Cards;
  settings?: Partial<Settings>;
}

/** What such a learner's device holds, written by the app's own stores. */
export async function learner({ pair, otherPairs = [], days = 0, cards, settings }: Learner = {}) {
  const stored = await sampleLearner({ now: NOW, pair, days });
  const device = createFakeServices({ time: NOW, stored });
  const { profile, deckOf, load } = createStores(device);
  await load();
  const course = activeCourseOf(profile.getState().value)!;

  await deckOf(course).update((deck) => ({ ...deck, cards: { ...deck.cards, ...cards } }));
  for (const other of otherPairs) await profile.addCourse(other);
  await profile.activateCourse(course.id);
  // All tests share one server, so each is an install of its own.
  await profile.changeSettings({ installId: randomUUID(), ...settings });
  return Object.fromEntries(device.storage.values);
}

/** Has these letters due, in this order and on a 10-day interval, and takes no new ones. */
export function learnerWithDue(letters: PhonemeId[], more: Learner = {}) {
  const dueCard = (place: number): Card => ({
    ...NEW_CARD,
    state: 'review',
    ease: 2.5,
    intervalDays: 10,
    dueAt: NOW - DAY_MS + place * MINUTE_MS,
    reps: 3,
    startedAt: NOW - 20 * DAY_MS,
    taught: true,
  });
  const cards = Object.fromEntries(letters.map((id, place) => [id, dueCard(place)]));
  return learner({ cards, settings: { newPerDay: 0 }, ...more });
}

export function activeDeckKey(stored: Stored) {
  return deckKey(activeCourseOf(JSON.parse(stored[PROFILE_KEY]!))!);
}

/** A stored value as a torn write would leave it. */
export function cutShort(text: string) {
  return text.slice(0, text.length / 2);
}
