import { expect, test } from 'vitest';

import { chooseVoice } from '@/lib/speech';

const local = (locale) => ({ id: locale, locale, needsNetwork: false });
const online = (locale) => ({ ...local(locale), needsNetwork: true });

test('a script whose language has no voice gets none, not even Konkani’s knn for kn', () => {
  expect(chooseVoice([local('en-IN'), local('hi-IN'), local('knn-IN')], 'knda')).toBeUndefined();
});

test.each(['kn-IN', 'kn_IN', 'KN-in', 'kn'])('the tag %s is Kannada', (tag) => {
  expect(chooseVoice([local('en-IN'), local(tag)], 'knda')).toEqual(local(tag));
});

test('the voice of the script’s own region is preferred', () => {
  expect(chooseVoice([local('ta-LK'), local('ta-IN')], 'taml')).toEqual(local('ta-IN'));
});

test('working offline matters more than the region', () => {
  expect(chooseVoice([online('ta-IN'), local('ta-LK')], 'taml')).toEqual(local('ta-LK'));
});

test('Marathi reads Devanagari only when there is no Hindi', () => {
  expect(chooseVoice([local('mr-IN'), online('hi-IN')], 'deva')).toEqual(online('hi-IN'));
  expect(chooseVoice([local('ne-NP'), local('mr-IN')], 'deva')).toEqual(local('mr-IN'));
});
