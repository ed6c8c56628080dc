import { lettersOf, type PhonemeId } from 'lipijodi-content';

import { type Card, type Cards, NEW_CARD, type ScriptPair } from '@/learning/card';
import type { Profile, Settings, StoredDeck, StoredOutbox } from '@/store/format';
import { createStores } from '@/store/stores';

import { createFakeServices, type FakeServices } from '../../dev/stand-ins/fake-services';
import { DAY_MS, HOUR_MS, MINUTE_MS, NOW } from '../../dev/testing/time';

export { DAY_MS, HOUR_MS, MINUTE_MS, NOW };

export const TAMIL_KANNADA: ScriptPair = { knownScript: 'taml', targetScript: 'knda' };
export const DEVANAGARI_GURMUKHI: ScriptPair = { knownScript: 'deva', targetScript: 'guru' };
export const KANNADA_LETTERS = lettersOf('knda').map(({ phonemeId }) => phonemeId);
export const KANNADA_VOICE = { id: 'kannada', locale: 'kn-IN', needsNetwork: false };

/** Cards learnt a month ago, on a 10-day interval and due now, but for the changes given. */
export function cardsFor(letters: PhonemeId[], changes: Partial<Card> = {}): Cards {
  const learnt = { reps: 3, lastGrade: 3, startedAt: NOW - 30 * DAY_MS, taught: true };
  const card: Card = { ...NEW_CARD, ...learnt, state: 'review', intervalDays: 10, dueAt: NOW };
  return Object.fromEntries(letters.map((id) => [id, { ...card, ...changes }]));
}

export interface Learner extends Partial<Settings> {
  /** The first is active and holds the cards. None at all is a fresh install. */
  courses?: ScriptPair[];
  cards?: Cards;
  voices?: FakeServices['speech']['voices'];
}

/** A learner's device, with its storage written by the app's own stores. */
export async function deviceOf({
  courses = [TAMIL_KANNADA],
  cards,
  voices = [KANNADA_VOICE],
  ...settings
}: Learner = {}): Promise<FakeServices> {
  const device = createFakeServices();
  device.speech.voices = voices;
  const { profile, deckOf } = createStores(device);
  for (const pair of courses) await profile.addCourse(pair, settings);
  const [first] = profile.getState().value.courses;
  if (first) await profile.activateCourse(first.id);
  if (first && cards) await deckOf(first).update((deck) => ({ ...deck, cards }));
  return device;
}

/** What the next launch would read. The cards and the log are the first course's. */
export async function stored(
  device: FakeServices,
): Promise<Profile & Partial<StoredDeck> & Pick<StoredOutbox, 'events'>> {
  const { profile, deckOf, outbox } = createStores(device);
  const { value } = await profile.load();
  const deck = value.courses[0] && (await deckOf(value.courses[0]).load()).value;
  return { ...value, ...deck, events: (await outbox.load()).value.events };
}
