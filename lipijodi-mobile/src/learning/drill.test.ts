import { expect, test } from 'vitest';

import { markItem, nextItem, proceed, scoreDrill, startDrill } from '@/learning/drill';
import { stockDrill } from '@/learning/drill-items';

import { seededRandom } from '../../../dev/stand-ins/seeded-random';
import { firstLetters } from '../../../dev/testing/cards';

const random = seededRandom(1);
const start = (metCount) => startDrill(stockDrill('knda', new Set(firstLetters(metCount))), random);
const checkAndMark = (drill, gotIt) => markItem(proceed(drill, random), gotIt, []);

test('Check reveals the item on screen', () => {
  const drill = start(0);
  expect(proceed(drill, random)).toMatchObject({
    level: 'syllables',
    item: drill.item,
    checked: true,
  });
});

test('Next brings another item, hidden and unmarked', () => {
  const marked = checkAndMark(start(0), true);
  const next = proceed(marked, random);
  expect(next).toMatchObject({ checked: false, mark: null });
  expect(next.item.text).not.toBe(marked.item.text);
});

test('locked words say so, and fall back to strings', () => {
  expect(nextItem(start(2), 'words', random)).toMatchObject({
    level: 'strings',
    wordsLocked: true,
  });
});

test('unlocked words come with their meaning', () => {
  const drill = nextItem(start(30), 'words', random);
  expect(drill).toMatchObject({ level: 'words', wordsLocked: false });
  expect(drill.item.meaning).toMatch(/\w/);
});

test('the score counts each marked item once, by its last mark', () => {
  const missed = checkAndMark(start(0), false);
  const skipped = nextItem(proceed(missed, random), 'strings', random);
  const corrected = markItem(checkAndMark(skipped, false), true, []);
  expect(scoreDrill(corrected)).toEqual({ answered: 2, correct: 1 });
});
