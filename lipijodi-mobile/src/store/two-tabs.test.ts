import { beforeEach, expect, test } from 'vitest';

import { DEVANAGARI_TO_BENGALI } from '../../../dev/testing/cards';
import { fillLog, launchWithCourse } from '../../../dev/testing/running-app';

// Neither tab is told of the other's writes unless a test calls `load`, which is the worst case.
let first, second;
beforeEach(async () => {
  first = await launchWithCourse();
  second = await first.launchAgain();
});

test('neither tab overwrites the other’s grades', async () => {
  await first.grade('ka');
  await second.grade('ma');
  await first.grade('na');
  await second.load();
  expect(Object.keys(second.cards())).toEqual(['ka', 'ma', 'na']);
  expect(second.wholeLog()).toHaveLength(3);
});

test('neither tab overwrites the other’s sealed pages', async () => {
  await fillLog(first, 400);
  const rows = first.wholeLog();
  await fillLog(second, 400);
  expect(second.wholeLog()).toHaveLength(800);
  expect(second.wholeLog().slice(0, 400)).toEqual(rows);
});

test('a tab that tidies up late spares the pages sealed meanwhile', async () => {
  await first.deck().reset();
  await fillLog(second, 400);
  await first.clearLeftovers();
  expect(second.wholeLog()).toHaveLength(400);
});

test('a card passed in both tabs moves on once, and both grades are logged', async () => {
  await first.grade('ka');
  await second.grade('ka');
  expect(second.cards().ka).toMatchObject({ intervalDays: 1, reps: 1 });
  expect(second.wholeLog()).toHaveLength(2);
});

test('a miss in the second tab still counts', async () => {
  await first.grade('ka');
  await second.grade('ka', 'again');
  expect(second.cards().ka).toMatchObject({ state: 'relearning', reps: 2 });
});

test('undo keeps what the other tab gave to other cards', async () => {
  const receipt = await first.grade('ka');
  await second.grade('ma');
  await first.deck().undo(receipt);
  expect(Object.keys(first.cards())).toEqual(['ma']);
  expect(first.wholeLog().map(([id]) => id)).toEqual(['ma']);
});

test.each(['again', 'good'])(
  'undo is refused once the other tab has graded that card %s',
  async (grade) => {
    const receipt = await first.grade('ka');
    first.clock.time += 1000;
    await second.grade('ka', grade);
    expect(await first.deck().undo(receipt)).toBe(false);
    expect(first.cards()).toEqual(second.cards());
  },
);

test('settings and courses changed in either tab are all kept', async () => {
  await first.profile.addCourse(DEVANAGARI_TO_BENGALI);
  await second.profile.changeSettings({ newPerDay: 4 });
  await first.profile.changeSettings({ speechRate: 0.8 });
  expect(first.courses()).toHaveLength(2);
  expect(first.settings()).toMatchObject({ newPerDay: 4, speechRate: 0.8 });
});

test('a pair added in both tabs is one course', async () => {
  await first.profile.addCourse(DEVANAGARI_TO_BENGALI);
  await second.profile.addCourse(DEVANAGARI_TO_BENGALI);
  expect(second.courses()).toEqual(first.courses());
});

test('a course deleted in one tab stays deleted, though the other grades it', async () => {
  const course = first.course();
  await first.profile.deleteCourse(course.id);
  await expect(second.grade('ka')).rejects.toThrow();
  const reopened = await second.launchAgain();
  expect(reopened.courses()).toEqual([]);
  expect(reopened.keysOf(course)).toEqual([]);
});

test('statistics turned off in one tab are off in the other', async () => {
  await first.outbox.setEnabled(false);
  await second.finishQuiz();
  expect(second.stats.batches).toEqual([]);
});

test('a deletion requested in one tab is sent by the other', async () => {
  const { installId } = first.settings();
  await first.outbox.requestDeletion();
  await second.outbox.flush();
  expect(second.stats.deletions).toEqual([installId]);
});
