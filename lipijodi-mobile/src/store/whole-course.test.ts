import { wordsOf } from 'lipijodi-content';
import { expect, test } from 'vitest';

import { GRADES, metLetters } from '@/learning/card';
import { countMastery } from '@/learning/mastery';
import { pick } from '@/learning/random';
import {
  answerSecondLook,
  proceed,
  recordGrade,
  startSitting,
  undoGrade,
} from '@/learning/sitting';
import { readableWords } from '@/learning/words';

import { DAY_MS, NOW } from '../../../dev/testing/cards';
import { launch } from '../../../dev/testing/running-app';

const UNDO_CHANCE = 0.05;

/** Forgets a letter one time in five at first, and seldom after six reviews. */
function recall({ reps }, random) {
  const odds = { again: reps < 6 ? 20 : 1, hard: 8, good: 55, easy: 17 };
  return pick(GRADES, random, (grade) => odds[grade]);
}

async function move(app, sitting) {
  const [{ kind, phonemeId, carrierId, card }] = sitting.steps;
  if (!sitting.revealed) return proceed(sitting);
  if (kind === 'secondLook') return answerSecondLook(sitting, app.random() < 0.7);
  if (sitting.grades.length > 0 && app.random() < UNDO_CHANCE) {
    expect(await app.deck().undo(sitting.grades.at(-1).receipt)).toBe(true);
    return undoGrade(sitting);
  }
  const grade = recall(card, app.random);
  const answer = { mode: 'flashcard', phonemeId, carrierId, grade, drawnAtReps: card.reps };
  return recordGrade(sitting, grade, await app.deck().answer([answer]));
}

/** The letters whose grades stood at the end of today's sitting. */
async function sitToday(app) {
  const { due, fresh } = app.agenda();
  let sitting = startSitting(
    app.course().targetScript,
    app.cards(),
    [...due, ...fresh],
    app.random,
  );
  while (sitting.steps.length > 0) sitting = await move(app, sitting);
  expect(app.agenda()).toMatchObject({ due: [], fresh: [] });
  return sitting.grades.map(({ phonemeId }) => phonemeId);
}

test.each([
  ['deva', 'taml'],
  ['taml', 'mlym'],
  ['beng', 'guru'],
])(
  '%s → %s: a learner who forgets at times masters every letter',
  async (knownScript, targetScript) => {
    let app = await launch();
    await app.profile.addCourse({ knownScript, targetScript });
    const graded = [];
    const isMastered = ({ mastered, total }) => mastered === total;
    while (!isMastered(countMastery(targetScript, app.cards()))) {
      expect(app.now()).toBeLessThan(NOW + 365 * DAY_MS);
      graded.push(...(await sitToday(app)));
      app.clock.time += DAY_MS;
      app = await app.launchAgain();
    }

    const cards = Object.values(app.cards());
    expect(app.wholeLog().map(([id]) => id)).toEqual(graded);
    expect(cards.reduce((sum, { reps }) => sum + reps, 0)).toBe(graded.length);
    expect(cards.filter(({ lapses }) => lapses > 0).length).toBeGreaterThan(10);
    expect(readableWords(targetScript, metLetters(app.cards()))).toEqual(wordsOf(targetScript));
  },
);
