import fc from 'fast-check';
import { wordsOf } from 'lipijodi-content';
import { expect, test } from 'vitest';

import { exampleWords, readableWords, wordOfTheDay, wordsUnlockedBy } from '@/learning/words';

import { anyLetters, DAY_MS, HOUR_MS, NOW, times } from '../../../dev/testing/cards';

const LETTERS_OF_MANE = ['ma', 'na', 'sign-e'];
const texts = (words) => words.map(({ text }) => text);

test('a word is readable once every letter and sign in it is met', () => {
  expect(texts(readableWords('knda', new Set(['ma', 'na'])))).not.toContain('ಮನೆ');
  expect(texts(readableWords('knda', new Set(LETTERS_OF_MANE)))).toContain('ಮನೆ');
});

test('letter by letter, each readable word is unlocked exactly once', () => {
  fc.assert(
    fc.property(anyLetters, ({ script, letters }) => {
      const unlocked = letters.flatMap((id, i) =>
        wordsUnlockedBy(script, new Set(letters.slice(0, i)), [id]),
      );
      expect(texts(unlocked).sort()).toEqual(texts(readableWords(script, new Set(letters))).sort());
    }),
  );
});

test('examples all hold the letter, and a readable one leads', () => {
  const met = new Set(LETTERS_OF_MANE);
  const examples = exampleWords('knda', met, 'sign-e');
  expect(texts(examples).filter((text) => !text.includes('ೆ'))).toEqual([]);
  expect(readableWords('knda', met)).toContain(examples[0]);
});

test('the word of the day lasts the day', () => {
  expect(wordOfTheDay(wordsOf('knda'), NOW + 14 * HOUR_MS)).toBe(
    wordOfTheDay(wordsOf('knda'), NOW),
  );
});

test('each word has its day before any comes again, across the end of a month too', () => {
  const words = wordsOf('knda').slice(0, 10);
  const shown = times(10, (day) => wordOfTheDay(words, NOW + (20 + day) * DAY_MS));
  expect(new Set(shown)).toEqual(new Set(words));
});

test('there is no word of the day until one is readable', () => {
  expect(wordOfTheDay([], NOW)).toBeUndefined();
});
