import fc from 'fast-check';
import { pairSyllables, syllablesOf, wordsOf } from 'lipijodi-content';
import { expect, test } from 'vitest';

import { availableLevel, drawItem, DRILL_LEVELS, stockDrill } from '@/learning/drill-items';

import { seededRandom } from '../../../dev/stand-ins/seeded-random';
import { anyLetters, firstLetters, times } from '../../../dev/testing/cards';

function draw({ script, letters }, wanted, random) {
  const stock = stockDrill(script, new Set(letters));
  const shown = [];
  return times(12, () => {
    const item = drawItem(stock, availableLevel(stock, wanted), shown, random);
    shown.push(item.text);
    return item;
  });
}

function forAnyItems(levels, check) {
  fc.assert(
    fc.property(anyLetters, fc.constantFrom(...levels), fc.nat(), (learner, level, seed) => {
      check(draw(learner, level, seededRandom(seed)), learner);
    }),
  );
}

const lettersIn = (items) => new Set(items.flatMap(({ phonemeIds }) => phonemeIds));
const repeatsIn = (items) => items.filter(({ text }, i) => text === items[i - 1]?.text);

/** The pieces that Check pairs up, one by one. */
const piecesOf = ({ text }, script) =>
  pairSyllables(text, script, script === 'deva' ? 'knda' : 'deva').map((piece) => piece.text);

test('items hold only met letters, or the first ten', () => {
  forAnyItems(DRILL_LEVELS, (items, { script, letters }) => {
    const allowed = [...letters, ...firstLetters(10, script)];
    expect([...lettersIn(items)].filter((id) => !allowed.includes(id))).toEqual([]);
  });
});

test('a fresh install practises the first ten letters', () => {
  expect(lettersIn(stockDrill('knda', new Set()).syllables)).toEqual(new Set(firstLetters(10)));
});

test('two consonants and a sign are enough to do without the first ten', () => {
  const { syllables } = stockDrill('knda', new Set(['ka', 'ba', 'sign-ii']));
  expect(syllables.map(({ text }) => text)).toEqual(['ಕ', 'ಕೀ', 'ಬ', 'ಬೀ']);
});

test('a syllable that the language never writes is left out', () => {
  const { syllables } = stockDrill('knda', new Set(['ka', 'ma', 'nga', 'lla', 'sign-ri']));
  expect(syllables.map(({ text }) => text)).toEqual(['ಕ', 'ಕೃ', 'ಙ', 'ಮ', 'ಮೃ', 'ಳ']);
});

test('a string has three to five syllables', () => {
  forAnyItems(['strings'], (items, { script }) => {
    for (const item of items) expect([3, 4, 5], item.text).toContain(piecesOf(item, script).length);
  });
});

test('a string is made of real syllables, each where it may stand', () => {
  forAnyItems(['strings'], (items, { script }) => {
    const oneOf = (place) =>
      syllablesOf(script)
        .flatMap((one) => (one[place] ? one.text : []))
        .join('|');
    const pattern = new RegExp(`^(${oneOf('first')})(${oneOf('middle')})+(${oneOf('last')})$`);
    expect(items.filter(({ text }) => !pattern.test(text))).toEqual([]);
  });
});

test('no item comes twice in a row', () => {
  forAnyItems(DRILL_LEVELS, (items) => expect(repeatsIn(items)).toEqual([]));
});

test('no string comes twice in a row, even when chance keeps falling the same way', () => {
  const beginner = { script: 'mlym', letters: ['ka', 'nna', 'sign-u'] };
  expect(repeatsIn(draw(beginner, 'strings', () => 0.9))).toEqual([]);
});

test.each([
  [4, 'strings'],
  [5, 'words'],
])('with %d readable words, asking for words gives %s', (count, level) => {
  expect(availableLevel({ syllables: [], words: wordsOf('knda').slice(0, count) }, 'words')).toBe(
    level,
  );
});

test('words never borrow from the first ten letters', () => {
  expect(stockDrill('knda', new Set()).words).toEqual([]);
});
