import { comparison, rowOf, syllablesOf } from 'lipijodi-content';
import { expect, test } from 'vitest';

import { syllablesWith } from '@/learning/letter-syllables';

import { ALL_PAIRS, TAMIL_TO_KANNADA } from '../../../dev/testing/cards';

const inKannada = (id) => syllablesWith(TAMIL_TO_KANNADA, rowOf('taml', 'knda', id));

test.each(ALL_PAIRS)(
  '$knownScript → $targetScript: real syllables, each once and with its reading',
  (pair) => {
    const written = new Set(syllablesOf(pair.targetScript).map(({ text }) => text));
    const faulty = comparison(pair.knownScript, pair.targetScript).flatMap((letter) =>
      syllablesWith(pair, letter).filter(({ text, knownText, label }, index, all) => {
        const isReal = letter.category === 'mark' || written.has(text);
        const holdsLetter = letter.category === 'vowel' || text.includes(letter.glyph);
        const isFirst = all.findIndex((face) => face.text === text) === index;
        return !(isReal && holdsLetter && isFirst && knownText && label);
      }),
    );
    expect(faulty).toEqual([]);
  },
);

test('a consonant is shown with each vowel sign', () => {
  expect(
    inKannada('ka')
      .map(({ text }) => text)
      .join(' '),
  ).toBe('ಕಾ ಕಿ ಕೀ ಕು ಕೂ ಕೃ ಕೆ ಕೇ ಕೈ ಕೊ ಕೋ ಕೌ');
});

test('a sign is shown on ten common consonants', () => {
  expect(inKannada('sign-i')).toHaveLength(10);
  expect(inKannada('sign-i')).toContainEqual({ text: 'ಮಿ', knownText: 'மி', label: 'mi' });
});

test('a vowel is shown as its sign', () => {
  expect(inKannada('i')).toEqual(inKannada('sign-i'));
});

test('the built-in vowel has no sign to show', () => {
  expect(inKannada('a')).toEqual([]);
});
