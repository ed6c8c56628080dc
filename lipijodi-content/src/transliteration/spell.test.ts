import { expect, test } from 'vitest';

import { spell } from '.';

test.each([
  ['deva', 'मामा', 'ma sign-aa', 2],
  ['deva', 'नमस्ते', 'na ma sa virama ta sign-ee', 3],
  ['deva', 'मेज\u093C', 'ma sign-ee za', 2],
  ['beng', 'অ্যাপ', 'a virama ya sign-aa pa', 2],
  ['beng', 'হঠাৎ', 'ha ttha sign-aa khanda-ta', 2],
  ['guru', 'ਪੱਕਾ', 'pa addak ka sign-aa', 2],
  ['guru', 'ਅੰਬ', 'a tippi ba', 2],
  ['taml', 'காஃபி', 'ka sign-aa fa sign-i', 2],
  ['taml', 'வணக்கம்', 'va nna ka virama ma', 3],
  ['mlym', 'പാൽ', 'pa sign-aa chillu-l', 1],
])('%s %s is written with %s', (script, text, ids, syllableCount) => {
  expect(spell(text, script)).toEqual({ phonemeIds: ids.split(' '), syllableCount });
});

test('text in another script has no rows', () => {
  expect(spell('bus ಬಸ್', 'deva')).toEqual({ phonemeIds: [], syllableCount: 0 });
});
