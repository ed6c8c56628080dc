import { expect, test } from 'vitest';

import { DEVANAGARI_TO_BENGALI, NOW, TAMIL_TO_KANNADA, times } from '../../../dev/testing/cards';
import { fillLog, launch, launchWithCourse } from '../../../dev/testing/running-app';

test('nothing is stored before Start', async () => {
  const app = await launch();
  expect(app.settings().onboarded).toBe(false);
  expect(app.stored()).toEqual({});
});

test('Start stores the course and the settings', async () => {
  const app = await launch();
  await app.profile.addCourse(TAMIL_TO_KANNADA);
  const reopened = await app.launchAgain();
  expect(reopened.course()).toMatchObject({ ...TAMIL_TO_KANNADA, createdAt: NOW });
  expect(reopened.settings()).toEqual({
    newPerDay: 10,
    speechRate: 1,
    statsEnabled: true,
    onboarded: true,
    installId: app.settings().installId,
  });
});

test('adding a pair again makes no second course, and opens the first', async () => {
  const app = await launchWithCourse();
  const first = app.course();
  await app.profile.addCourse(DEVANAGARI_TO_BENGALI);
  await app.profile.addCourse(TAMIL_TO_KANNADA);
  expect(app.courses()).toHaveLength(2);
  expect(app.course()).toEqual(first);
});

test('a double tap on Start makes one course', async () => {
  const app = await launch();
  await Promise.all(times(2, () => app.profile.addCourse(TAMIL_TO_KANNADA)));
  expect(app.courses()).toHaveLength(1);
});

test('a script cannot be paired with itself', async () => {
  const app = await launch();
  await expect(
    app.profile.addCourse({ knownScript: 'taml', targetScript: 'taml' }),
  ).rejects.toThrow();
  expect(app.stored()).toEqual({});
});

test.each([
  { active: 1, deleted: 1, next: 2 },
  { active: 2, deleted: 2, next: 0 },
  { active: 0, deleted: 1, next: 0 },
])(
  'of three courses, with $active active, deleting $deleted leaves $next active',
  async ({ active, deleted, next }) => {
    const app = await launchWithCourse();
    await app.profile.addCourse(DEVANAGARI_TO_BENGALI);
    await app.profile.addCourse({ knownScript: 'knda', targetScript: 'taml' });
    const courses = app.courses();
    await app.profile.activateCourse(courses[active].id);
    await app.profile.deleteCourse(courses[deleted].id);
    expect(app.course()).toEqual(courses[next]);
  },
);

test('deleting the last course leaves no course, card or log row', async () => {
  const app = await launchWithCourse();
  await app.grade('ka');
  await fillLog(app, 400);
  await app.profile.deleteCourse(app.course().id);
  expect(app.course()).toBeUndefined();
  expect(Object.keys(app.stored())).toEqual(['lipijodi:app']);
});

test('onboarding again keeps the settings, and starts the course afresh', async () => {
  const app = await launchWithCourse();
  await app.grade('ka');
  await app.profile.changeSettings({ newPerDay: 3, speechRate: 0.7 });
  await app.outbox.setEnabled(false);
  const settings = app.settings();
  await app.profile.deleteCourse(app.course().id);
  const reopened = await app.launchAgain();
  await reopened.profile.addCourse(TAMIL_TO_KANNADA);
  await reopened.load();
  expect(reopened.settings()).toEqual(settings);
  expect(reopened.cards()).toEqual({});
});

test.each([{ newPerDay: -1 }, { newPerDay: 51 }, { newPerDay: 2.5 }, { speechRate: NaN }])(
  'the setting %o is refused',
  async (changes) => {
    const app = await launchWithCourse();
    const before = app.stored();
    await expect(app.profile.changeSettings(changes)).rejects.toThrow();
    expect(app.stored()).toEqual(before);
  },
);

test.each([
  [3, 'speechRate', 1, 1.3],
  [9, 'speechRate', -1, 0.5],
  [12, 'newPerDay', -1, 0],
  [45, 'newPerDay', 1, 50],
])('%d quick steps of %s by %d give %d', async (taps, name, direction, value) => {
  const app = await launchWithCourse();
  await Promise.all(times(taps, () => app.profile.stepSetting(name, direction)));
  expect(app.settings()[name]).toBe(value);
});
