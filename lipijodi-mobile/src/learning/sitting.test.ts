import fc from 'fast-check';
import { expect, test } from 'vitest';

import { GRADES } from '@/learning/card';
import { percentCorrect } from '@/learning/score';
import {
  answerSecondLook,
  lettersMissedIn,
  proceed,
  recordGrade,
  startSitting,
  summarize,
  undoGrade,
  wordsUnlockedIn,
} from '@/learning/sitting';

import { seededRandom } from '../../../dev/stand-ins/seeded-random';
import { cardsFor, firstLetters } from '../../../dev/testing/cards';

const start = (due, fresh = 0) =>
  startSitting('knda', cardsFor(firstLetters(due)), firstLetters(due + fresh), seededRandom(1));

/** Gets past the step on screen, whatever its kind. */
function answer(sitting, grade) {
  const shown = proceed(sitting);
  const { kind } = sitting.steps[0];
  if (kind === 'meet') return shown;
  return kind === 'ask'
    ? recordGrade(shown, grade, [])
    : answerSecondLook(shown, grade !== 'again');
}

/** Every move to the end of the sitting, going round `grades`. */
function play(sitting, grades) {
  const moves = [];
  for (let before = sitting; before.steps.length > 0; before = moves.at(-1).after) {
    const grade = grades[moves.length % grades.length];
    moves.push({ ...before.steps[0], grade, before, after: answer(before, grade) });
  }
  return moves;
}

const anyPlay = fc
  .tuple(
    fc.nat(8),
    fc.integer({ min: 1, max: 10 }),
    fc.array(fc.constantFrom('again', ...GRADES), { minLength: 1 }),
  )
  .map(([due, fresh, grades]) => play(start(due, fresh), grades));

const inAnyPlay = (check) => fc.assert(fc.property(anyPlay, check));
const ofKind = (moves, kind) => moves.filter((move) => move.kind === kind);

test('a card cannot be graded before it is revealed', () => {
  const sitting = start(2);
  expect(recordGrade(sitting, 'good', [])).toBe(sitting);
});

test('a second grade does not fall on the next card', () => {
  const sitting = answer(start(2), 'good');
  expect(recordGrade(sitting, 'good', [])).toBe(sitting);
});

test('only a grade gets past a revealed card', () => {
  const revealed = proceed(start(2));
  expect(proceed(revealed)).toBe(revealed);
  expect(answerSecondLook(revealed, true)).toBe(revealed);
});

test('a missed card returns three cards later', () => {
  const { steps } = answer(start(8), 'again');
  expect(steps[3]).toMatchObject({ kind: 'secondLook', phonemeId: firstLetters(1)[0] });
});

test('a card returns only after a miss, and at most twice', () => {
  inAnyPlay((moves) => {
    for (const { phonemeId } of ofKind(moves, 'ask')) {
      const tries = moves.filter((move) => move.phonemeId === phonemeId && move.kind !== 'meet');
      const outcomes = tries.map(({ grade }) => (grade === 'again' ? 'miss' : 'hit')).join(' ');
      expect(['hit', 'miss hit', 'miss miss hit', 'miss miss miss']).toContain(outcomes);
    }
  });
});

test('a second look cannot be graded, and changes no count', () => {
  inAnyPlay((moves) => {
    for (const { before, after } of ofKind(moves, 'secondLook')) {
      const revealed = proceed(before);
      expect(recordGrade(revealed, 'good', [])).toBe(revealed);
      expect(after.grades).toBe(before.grades);
    }
  });
});

test('a second look never splits a group that is being met', () => {
  inAnyPlay((moves) => {
    for (const { after } of ofKind(moves, 'secondLook'))
      expect(after.steps[0]?.position ?? 1).toBe(1);
  });
});

test('undo, from the summary, restores the sitting before each grade in turn', () => {
  inAnyPlay((moves) => {
    let sitting = moves.at(-1).after;
    for (const { before } of ofKind(moves, 'ask').reverse()) {
      sitting = undoGrade(sitting);
      expect(sitting).toEqual(before);
    }
    expect(undoGrade(sitting)).toBe(sitting);
  });
});

test('the summary counts each grade but Again as correct', () => {
  const { after } = play(start(3), ['hard', 'again', 'easy']).at(-1);
  expect(summarize(after)).toEqual({ answered: 3, correct: 2, introduced: 0 });
  expect(percentCorrect(summarize(after))).toBe(67);
  expect(lettersMissedIn(after)).toEqual([firstLetters(2)[1]]);
});

test('the summary has the letters introduced, and the words that they unlocked', () => {
  const sitting = startSitting('knda', cardsFor(['ma']), ['ma', 'na', 'sign-e'], seededRandom(1));
  const { after } = play(sitting, ['good']).at(-1);
  expect(summarize(after).introduced).toBe(2);
  expect(wordsUnlockedIn(after, 'knda').map(({ text }) => text)).toContain('ಮನೆ');
});
