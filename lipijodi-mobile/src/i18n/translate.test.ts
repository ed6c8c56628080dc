import { expect, test } from 'vitest';

import { STRINGS } from '@/i18n/strings';
import { pairName, plural, t } from '@/i18n/translate';

test('every slot is filled, even with 0', () => {
  expect(t('app.count', { done: 0, total: 10 })).toBe('0 / 10');
});

test('a value goes in as it is, whatever it holds', () => {
  expect(t('app.count', { done: '{total}', total: '$&' })).toBe('{total} / $&');
});

test.each([
  [0, '0 days'],
  [1, '1 day'],
  [1.2, '1.2 days'],
])('a count of %d reads “%s”', (count, wording) => {
  expect(plural('time.days', count)).toBe(wording);
});

test('every plural has both forms, and no slot but the count', () => {
  const stems = Object.keys(STRINGS).flatMap((key) => /^(.+)\.(one|other)$/.exec(key)?.[1] ?? []);
  const wordings = stems.flatMap((stem) => [plural(stem, 1), plural(stem, 2)]);
  expect(wordings).toContain('2 days');
  expect(wordings.filter((wording) => wording.includes('undefined'))).toEqual([]);
});

test('a pair is named from known to target', () => {
  expect(pairName({ knownScript: 'taml', targetScript: 'knda' })).toBe('Tamil → Kannada');
});
