import { beforeEach, expect, test } from 'vitest';

import { deckKey } from '@/store/keys';

import { DEVANAGARI_TO_BENGALI, firstLetters, MINUTE_MS, NOW } from '../../../dev/testing/cards';
import { fillLog, launchWithCourse } from '../../../dev/testing/running-app';

let app;
beforeEach(async () => {
  app = await launchWithCourse();
});

const readAloud = (grade) =>
  ['ma', 'na'].map((phonemeId) => ({ mode: 'readAloud', phonemeId, grade }));

test('a grade stores its card and its log row in one write', async () => {
  app.storage.writesLeft = 1;
  await app.grade('ka', 'again');
  const reopened = await app.launchAgain();
  expect(reopened.cards().ka).toMatchObject({ lapses: 1, dueAt: NOW + 10 * MINUTE_MS });
  expect(reopened.wholeLog()).toEqual([['ka', 1, 0, NOW]]);
});

test('a grade is shown only once it is written', async () => {
  const storedWhenShown = [];
  app.deck().subscribe(({ value }) => {
    if (value.cards.ka) storedWhenShown.push(app.stored()[deckKey(app.course())]);
  });
  await app.grade('ka');
  expect(storedWhenShown).toEqual([expect.stringContaining('"ka"')]);
});

test('a failed write keeps the previous state, and the next one works', async () => {
  app.storage.writesLeft = 0;
  await expect(app.grade('ka')).rejects.toThrow('The disk is full.');
  expect(app.cards()).toEqual({});
  app.storage.writesLeft = 1;
  await app.grade('ma');
  expect(app.wholeLog()).toEqual([['ma', 3, 0, NOW]]);
});

test('grades given at once are all kept, in order', async () => {
  await Promise.all(firstLetters(10).map((id) => app.grade(id)));
  expect((await app.launchAgain()).wholeLog().map(([id]) => id)).toEqual(firstLetters(10));
});

test('a right quiz answer on a new letter is logged, and uses none of the daily limit', async () => {
  await app.deck().answer([{ mode: 'quiz', phonemeId: 'ma', grade: 'good' }]);
  expect(app.wholeLog()).toEqual([['ma', 3, 1, NOW]]);
  expect(app.agenda().fresh).toEqual(firstLetters(10));
});

test('a changed read-aloud mark replaces the rows of the first', async () => {
  const receipt = await app.deck().answer(readAloud('good'));
  await app.deck().answer(readAloud('again'), receipt);
  expect(app.wholeLog()).toEqual([
    ['ma', 1, 2, NOW],
    ['na', 1, 2, NOW],
  ]);
  expect(app.cards()).toEqual({});
});

test('undo restores card, log and daily count, grade by grade', async () => {
  await app.grade('ma');
  const before = app.stored();
  const receipts = [await app.grade('ma', 'again'), await app.grade('na', 'easy')];
  for (const receipt of receipts.reverse()) expect(await app.deck().undo(receipt)).toBe(true);
  expect(app.stored()).toEqual(before);
  expect(app.agenda().fresh).toHaveLength(9);
});

test('a grade cannot be undone twice', async () => {
  const receipt = await app.grade('ka');
  await app.deck().undo(receipt);
  expect(await app.deck().undo(receipt)).toBe(false);
});

test('undo does not bring back a card from before a reset', async () => {
  await app.grade('ka');
  const receipt = await app.grade('ka');
  await app.deck().reset();
  expect(await app.deck().undo(receipt)).toBe(false);
  expect(app.cards()).toEqual({});
});

test('a reset clears cards and the whole log, and the daily limit starts afresh', async () => {
  await app.grade('ma');
  await fillLog(app, 600);
  await app.deck().reset();
  expect(app.agenda()).toMatchObject({ fresh: firstLetters(10), nextDueAt: null });
  expect(app.wholeLog()).toEqual([]);
  expect(app.keysOf(app.course())).toEqual([deckKey(app.course())]);
});

test('a reset that was cut short is finished at the next launch', async () => {
  await fillLog(app, 600);
  app.storage.writesLeft = 1;
  await app.deck().reset();
  expect(app.keysOf(app.course())).toHaveLength(3);
  await app.launchAgain();
  expect(app.keysOf(app.course())).toHaveLength(1);
});

test('a reset leaves settings and other courses alone', async () => {
  const first = app.course();
  await app.profile.addCourse(DEVANAGARI_TO_BENGALI, { newPerDay: 5 });
  await fillLog(app, 400);
  const expected = { ...app.stored(), [deckKey(first)]: expect.any(String) };
  await app.deck(first).reset();
  expect(app.stored()).toEqual(expected);
});

test('a screen left open on a deleted course cannot bring it back', async () => {
  const [course, deck] = [app.course(), app.deck()];
  const receipt = await app.grade('ka');
  await app.profile.deleteCourse(course.id);
  await expect(deck.answer(readAloud('good'))).rejects.toThrow('The course is deleted.');
  await expect(deck.reset()).rejects.toThrow('The course is deleted.');
  expect(await deck.undo(receipt)).toBe(false);
  expect(app.keysOf(course)).toEqual([]);
});
