import fc from 'fast-check';
import { carriersOf, SCRIPT_IDS } from 'lipijodi-content';
import { expect, test } from 'vitest';

import { planAgenda } from '@/learning/agenda';
import { planSteps } from '@/learning/sitting-plan';

import { seededRandom } from '../../../dev/stand-ins/seeded-random';
import {
  cardsFor,
  firstLetters,
  NOW,
  overSeeds,
  QUIZZED_CARD,
  reviewCard,
} from '../../../dev/testing/cards';

const ids = (steps, kind) =>
  steps.filter((step) => step.kind === kind).map((step) => step.phonemeId);
const plan = (cards, letters, random = seededRandom(1)) =>
  planSteps('knda', cards, letters, random);

/** Today's sitting for a learner anywhere in a course, who may have missed letters in a first quiz. */
const anySitting = fc
  .record({
    script: fc.constantFrom(...SCRIPT_IDS),
    taughtCount: fc.oneof(fc.nat(2), fc.nat(70)),
    quizzed: fc.uniqueArray(fc.nat(9), { maxLength: 5 }),
    limit: fc.integer({ min: 10, max: 20 }),
    seed: fc.nat(),
  })
  .map(({ script, taughtCount, quizzed, limit, seed }) => {
    const missed = quizzed.map((place) => firstLetters(10, script)[place]);
    const cards = {
      ...cardsFor(missed, QUIZZED_CARD),
      ...cardsFor(firstLetters(taughtCount, script)),
    };
    const { due, fresh } = planAgenda(script, cards, limit, NOW);
    const letters = [...due, ...fresh];
    return { script, cards, letters, steps: planSteps(script, cards, letters, seededRandom(seed)) };
  });

const inAnySitting = (check) => fc.assert(fc.property(anySitting, check));

function groupsIn(steps) {
  return steps.flatMap(({ position, groupSize }, start) => {
    if (position !== 1) return [];
    const end = start + groupSize;
    return {
      met: ids(steps.slice(start, end), 'meet'),
      asked: ids(steps.slice(end, end + groupSize), 'ask'),
    };
  });
}

test('every letter is asked exactly once', () => {
  inAnySitting(({ letters, steps }) => {
    expect(ids(steps, 'ask').sort()).toEqual(letters.toSorted());
  });
});

test('a letter is met before it is asked, unless Review has taught it already', () => {
  inAnySitting(({ cards, steps }) => {
    const shown = new Set();
    for (const { kind, phonemeId } of steps) {
      if (kind === 'meet') shown.add(phonemeId);
      else expect(shown.has(phonemeId)).toBe(!cards[phonemeId]?.taught);
    }
  });
});

test('groups hold two to four letters, unless there is only one to meet', () => {
  inAnySitting(({ steps }) => {
    const sizes = ids(steps, 'meet').length === 1 ? [1] : [2, 3, 4];
    for (const { met } of groupsIn(steps)) expect(sizes).toContain(met.length);
  });
});

test('a group is asked straight after it is met, in another order', () => {
  inAnySitting(({ steps }) => {
    for (const { met, asked } of groupsIn(steps)) {
      expect(asked.toSorted()).toEqual(met.toSorted());
      if (met.length > 1) expect(asked).not.toEqual(met);
    }
  });
});

test('a sign or mark sits on a consonant that the learner has met', () => {
  inAnySitting(({ script, cards, steps }) => {
    const met = new Set(Object.keys(cards));
    for (const { phonemeId, carrierId } of steps) {
      const carriers = carriersOf(script, phonemeId);
      if (carriers.length === 0) expect(carrierId).toBeUndefined();
      else expect(carriers.filter((id) => met.has(id))).toContain(carrierId);
      met.add(phonemeId);
    }
  });
});

test('a sign missed in a first quiz waits for a consonant to sit on', () => {
  const steps = plan({ 'sign-e': QUIZZED_CARD }, ['sign-e', 'ma', 'na']);
  expect(ids(steps, 'meet')).toEqual(['ma', 'na', 'sign-e']);
});

test('a sign comes back on any met consonant but its last', () => {
  const cards = { ...cardsFor(['ka', 'ma', 'na']), 'sign-i': reviewCard({ lastCarrierId: 'ka' }) };
  const carriers = overSeeds(20, (random) => plan(cards, ['sign-i'], random)[0].carrierId);
  expect(new Set(carriers)).toEqual(new Set(['ma', 'na']));
});

test('a new sign is asked on another consonant than it was met on', () => {
  const plans = overSeeds(20, (random) => plan(cardsFor(['ka', 'ma']), ['sign-i'], random));
  for (const [meeting, asking] of plans) expect(asking.carrierId).not.toBe(meeting.carrierId);
});

test('due cards keep their order, ahead of the new ones', () => {
  const steps = plan(cardsFor(['ka', 'ba']), ['ba', 'ka', 'ma', 'na']);
  expect(steps.map(({ phonemeId }) => phonemeId)).toEqual(['ba', 'ka', 'ma', 'na', 'na', 'ma']);
});

test('a letter that only a quiz has graded is met ahead of the new ones', () => {
  expect(ids(plan({ va: QUIZZED_CARD }, ['va', 'ma', 'na']), 'meet')).toEqual(['va', 'ma', 'na']);
});

test('meeting a letter shows a word that it unlocks', () => {
  const [meeting] = plan(cardsFor(['ma', 'na']), ['sign-e']);
  expect(meeting.unlockedWord.text).toBe('ಮನೆ');
});
