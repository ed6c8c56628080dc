import dayjs from 'dayjs';

import { planAgenda } from '@/learning/agenda';
import { cardOf, type Grade, GRADES, type ScriptPair } from '@/learning/card';
import { pick } from '@/learning/random';
import type { Services } from '@/lib/services';
import type { Course } from '@/store/format';
import { createStores, type Stores } from '@/store/stores';

import { createFakeServices } from './stand-ins/fake-services';

const GRADE_ODDS: Record<Grade, number> = { again: 12, hard: 8, good: 60, easy: 20 };

/** Grades all of today's cards, forgetting some, as a person would. */
async function studyOneDay(
  stores: Stores,
  course: Course,
  { now, random }: Services,
): Promise<void> {
  const deck = stores.deckOf(course);
  const { cards } = deck.getState().value;
  const { newPerDay } = stores.profile.getState().value.settings;
  const { due, fresh } = planAgenda(course.targetScript, cards, newPerDay, now());
  for (const phonemeId of [...due, ...fresh]) {
    const grade = pick(GRADES, random, (candidate) => GRADE_ODDS[candidate]);
    await deck.answer([
      { mode: 'flashcard', phonemeId, grade, drawnAtReps: cardOf(cards, phonemeId).reps },
    ]);
  }
}

interface SampleLearner {
  now: number;
  pair?: ScriptPair;
  /** Days of study, the last of them yesterday. 0 is a course just started. */
  days?: number;
  newPerDay?: number;
}

/** What storage holds for such a learner, written by the app's own stores. */
export async function sampleLearner({
  now,
  pair = { knownScript: 'taml', targetScript: 'knda' },
  days = 14,
  newPerDay = 3,
}: SampleLearner): Promise<Record<string, string>> {
  const daysAgo = (count: number): number => dayjs(now).subtract(count, 'day').valueOf();
  const device = createFakeServices({ time: daysAgo(days + 1) });
  const stores = createStores(device);
  await stores.load();
  const usual = stores.profile.getState().value.settings;
  await stores.profile.addCourse(pair, { newPerDay });

  for (let day = days; day > 0; day -= 1) {
    device.clock.time = daysAgo(day);
    for (const course of stores.profile.getState().value.courses)
      await studyOneDay(stores, course, device);
  }
  await stores.profile.changeSettings({ newPerDay: usual.newPerDay });
  return Object.fromEntries(device.storage.values);
}
