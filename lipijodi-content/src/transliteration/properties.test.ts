import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { pairSyllables, soundsLike, spell, transliterate } from '.';
import { glyphIn, glyphsOf, hasLetter } from '../glyphs';
import { scriptOf } from '../scripts';
import { SCRIPT_IDS } from '../types';
import { blockOf, INVISIBLES } from './characters';

const RUNS = { numRuns: 400 };
const anyScript = fc.constantFrom(...SCRIPT_IDS);
const eitherLine = fc.constantFrom(transliterate, soundsLike);
const madeOf = (units) => fc.string({ unit: fc.constantFrom(...units), minLength: 1 });
const everyday = (script) => new RegExp(`^(?:${[...glyphsOf(script).values()].join('|')})*$`);

describe.each(SCRIPT_IDS)('from %s', (from) => {
  const letters = blockOf(from).filter((character) => /\p{L}/u.test(character));
  const signs = blockOf(from).filter((character) => /\p{M}/u.test(character));
  // Signs and the virama come up more often than by chance, since most rules hang on them.
  const units = [...letters, ...signs, ...signs, ...Array(12).fill(glyphIn(from, 'virama'))];
  const anyWord = madeOf(units);
  const anyText = madeOf([...units, ...blockOf(from), ...INVISIBLES, ...' a◌\u0301😀\uD83D']);

  test('only everyday letters come out', () => {
    const property = fc.property(anyWord, anyScript, eitherLine, (word, to, line) => {
      expect(line(word, from, to)).toMatch(everyday(to));
    });
    fc.assert(property, RUNS);
  });

  test('composed and decomposed words give the same result', () => {
    const property = fc.property(anyWord, anyScript, (word, to) => {
      for (const convert of [transliterate, soundsLike, pairSyllables]) {
        expect(convert(word.normalize('NFD'), from, to)).toEqual(convert(word, from, to));
        expect(convert(word.normalize('NFC'), from, to)).toEqual(convert(word, from, to));
      }
    });
    fc.assert(property, RUNS);
  });

  test('an invisible character changes nothing, unless it makes a chillu or ৎ', () => {
    const invisible = fc.constantFrom(...INVISIBLES);
    const property = fc.property(
      anyWord,
      anyScript,
      invisible,
      fc.nat(10),
      (word, to, stray, at) => {
        const typed = word.slice(0, at) + stray + word.slice(at);
        fc.pre(!/(?:[ണനരലള]്|ত্)\u200D/.test(typed));
        expect(soundsLike(typed, from, to)).toBe(soundsLike(word, from, to));
      },
    );
    fc.assert(property, RUNS);
  });

  test('syllables that need no repair come out as the Unicode offset', () => {
    const syllables = ['ka', 'ja', 'tta', 'na', 'pa', 'ma', 'ra', 'sa'].flatMap((consonant) =>
      ['', ...['sign-aa', 'sign-i', 'sign-uu', 'sign-oo'].map((sign) => glyphIn(from, sign))].map(
        (sign) => glyphIn(from, consonant) + sign,
      ),
    );
    const property = fc.property(madeOf(syllables), anyScript, (word, to) => {
      const offset = scriptOf(to).unicodeBase - scriptOf(from).unicodeBase;
      const shifted = String.fromCharCode(...[...word].map((each) => each.charCodeAt(0) + offset));
      expect(transliterate(word, from, to)).toBe(shifted);
    });
    fc.assert(property);
  });

  test('a lone letter matches the chart', () => {
    for (const to of SCRIPT_IDS) {
      for (const [id, glyph] of glyphsOf(from)) {
        expect(transliterate(glyph, from, to)).toBe(glyphIn(to, id));
      }
    }
  });

  test('text with none of the script passes through', () => {
    const other = fc
      .string({
        unit: fc.oneof(
          fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
          fc.constantFrom(...INVISIBLES),
        ),
      })
      .filter((text) => !blockOf(from).some((character) => text.includes(character)));
    const property = fc.property(other, anyScript, eitherLine, (text, to, line) => {
      expect(line(text, from, to)).toBe(text);
    });
    fc.assert(property);
  });

  test('the pieces make up the main line, and each can be drawn', () => {
    const property = fc.property(anyText, anyScript, (text, to) => {
      const pieces = pairSyllables(text, from, to);
      expect(pieces.map((piece) => piece.knownText).join('')).toBe(transliterate(text, from, to));
      pieces.forEach((piece, i) => {
        // Only a text that itself opens with a sign has a first piece that does.
        const drawable = i === 0 ? /^[^]/ : /^\P{M}/u;
        expect(piece.text).toMatch(drawable);
        expect(piece.knownText).toMatch(drawable);
      });
    });
    fc.assert(property, RUNS);
  });

  test('a spelling names each row once, and only rows of its own chart', () => {
    const property = fc.property(anyText, (text) => {
      const { phonemeIds } = spell(text, from);
      expect(phonemeIds).toEqual([...new Set(phonemeIds)].filter((id) => hasLetter(from, id)));
    });
    fc.assert(property, RUNS);
  });
});

test('both encodings of a chillu give the same result', () => {
  const older = { ൺ: 'ണ്\u200D', ൻ: 'ന്\u200D', ർ: 'ര്\u200D', ൽ: 'ല്\u200D', ൾ: 'ള്\u200D' };
  const word = madeOf([...Object.keys(older), 'അ', 'ക', 'റ', 'വാ', 'ന്ന', 'ം']);
  const property = fc.property(word, anyScript, (atomic, to) => {
    const joined = atomic.replace(/[ൺ-ൾ]/g, (chillu) => older[chillu]);
    for (const convert of [transliterate, soundsLike, pairSyllables]) {
      expect(convert(joined, 'mlym', to)).toEqual(convert(atomic, 'mlym', to));
    }
  });
  fc.assert(property, RUNS);
});
