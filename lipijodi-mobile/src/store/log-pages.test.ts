import { beforeEach, expect, test, vi } from 'vitest';

import { teachingIds } from '@/learning/letters';
import { encode } from '@/lib/versioned-json';
import { deckKey, pageKey, PROFILE_KEY } from '@/store/keys';
import { PAGE_ROWS } from '@/store/log-pages';

import { cardsFor, NOW, times } from '../../../dev/testing/cards';
import { fillLog, launchWithCourse } from '../../../dev/testing/running-app';

let app;
beforeEach(async () => {
  app = await launchWithCourse();
});

/** A finished course with 100,100 rows, whose next grade seals a page. */
function storeLongHistory() {
  const rows = (count) => times(count, () => ['sign-candra-o', 3, 0, NOW]);
  const deck = { cards: cardsFor(teachingIds('knda')), log: rows(300), sealedPages: 499 };
  const page = encode({ rows: rows(PAGE_ROWS) });
  app.storage.values.set(deckKey(app.course()), encode({ ...deck, resetAt: NOW }));
  times(deck.sealedPages, (index) => app.storage.values.set(pageKey(app.course().id, index), page));
}

test('every row is kept, in order, as pages are sealed', async () => {
  await fillLog(app, 1000);
  const reopened = await app.launchAgain();
  expect(reopened.deck().getState().value.sealedPages).toBe(4);
  expect(reopened.wholeLog()).toEqual(
    times(1000, (row) => ['ka', 3, 2, NOW + 1 + Math.floor(row / 50)]),
  );
});

test('pages sealed after a reset outlast the next launch', async () => {
  await fillLog(app, 800);
  await app.deck().reset();
  await fillLog(app, 400);
  expect((await app.launchAgain()).wholeLog()).toHaveLength(400);
});

test('a sitting of the longest alphabet can be undone across a sealing', async () => {
  await app.profile.addCourse({ knownScript: 'taml', targetScript: 'deva' });
  await fillLog(app, 250);
  const before = app.wholeLog();
  const receipts = await Promise.all(teachingIds('deva').map((id) => app.grade(id)));
  expect(app.deck().getState().value.sealedPages).toBe(1);
  for (const receipt of receipts.reverse()) await app.deck().undo(receipt);
  expect(app.cards()).toEqual({});
  expect(app.wholeLog()).toEqual(before);
});

test('with 100,000 rows, a launch reads no sealed page', async () => {
  storeLongHistory();
  const getItem = vi.spyOn(app.storage, 'getItem');
  await app.launchAgain();
  expect(new Set(getItem.mock.calls.flat())).toEqual(new Set([PROFILE_KEY, deckKey(app.course())]));
});

test('with 100,000 rows, even a grade that seals a page writes under 64 KB', async () => {
  storeLongHistory();
  const reopened = await app.launchAgain();
  const setItem = vi.spyOn(app.storage, 'setItem');
  await reopened.grade('ka');
  expect(setItem).toHaveBeenCalledTimes(2);
  expect(Buffer.byteLength(setItem.mock.calls.flat().join(''))).toBeLessThan(64_000);
  expect(reopened.wholeLog().length).toBe(100_101);
});

test('100,000 of the longest rows fit in Android’s 6 MB', () => {
  storeLongHistory();
  expect(Buffer.byteLength([...app.storage.values].flat().join(''))).toBeLessThan(6_000_000);
});
