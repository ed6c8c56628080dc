import { glyphIn } from '../glyphs';
import { memoize } from '../memoize';
import type { ScriptId } from '../types';
import { blockOf, INVISIBLES, readingsOf, startsWithCombiningSign, ZWJ, ZWNJ } from './characters';
import { categoryOf } from './letter-kinds';

/** Key sequences that draw like one letter, and the letter that was meant. */
const RETYPED: Readonly<Record<string, string>> = {
  [`ണ്${ZWJ}`]: 'ൺ',
  [`ന്${ZWJ}`]: 'ൻ',
  [`ര്${ZWJ}`]: 'ർ',
  [`ല്${ZWJ}`]: 'ൽ',
  [`ള്${ZWJ}`]: 'ൾ',
  ൻ്റ: 'ന്റ',
  ഇൗ: 'ഈ',
  ഉൗ: 'ഊ',
  എെ: 'ഐ',
  ഒാ: 'ഓ',
  'െെ': 'ൈ',
  एे: 'ऐ',
  आे: 'ओ',
  आै: 'औ',
  आॅ: 'ऑ',
  'ाे': 'ो',
  'ाै': 'ौ',
  'ाॅ': 'ॉ',
  આે: 'ઓ',
  આૈ: 'ઔ',
  આૅ: 'ઑ',
  'ાે': 'ો',
  'ાૈ': 'ૌ',
  'ાૅ': 'ૉ',
};

/** Unicode's own limit for stream-safe text. Normalising a longer pile takes quadratic time. */
const MAX_SIGNS_ON_A_LETTER = 30;
const NUKTA_OFFSET = 0x3c;

/** T1, first half: gives one encoding to all the ways of typing what looks like the same word. */
export const tidierOf = memoize((script: ScriptId): ((word: string) => string) => {
  const sign = `[${blockOf(script).filter(startsWithCombiningSign).join('')}]`;
  // These joiners choose how a cluster is drawn (ఆన్‌లైన్, র‍্যা), so the written word keeps them.
  const shaping = `(?:${glyphIn(script, 'ra')}${ZWJ})?${glyphIn(script, 'virama')}[${ZWNJ}${ZWJ}]?`;
  const strayInvisible = new RegExp(`(${shaping})|[${INVISIBLES}]`, 'g');
  const overlongPile = new RegExp(`(${sign}{${MAX_SIGNS_ON_A_LETTER}})${sign}+`, 'g');
  const retyped = new RegExp(Object.keys(RETYPED).join('|'), 'g');
  const pile = new RegExp(`${sign}{2,}`, 'g');
  const sortPile = pileSorterOf(script);

  return (word) =>
    word
      .replace(strayInvisible, '$1')
      .replace(overlongPile, '$1')
      .normalize('NFD')
      .replace(retyped, (typed) => RETYPED[typed]!)
      .replace(pile, sortPile)
      .normalize('NFC');
});

/** Keeps one of each sign on a letter, in the order nukta, vowel sign or virama, other marks. */
function pileSorterOf(script: ScriptId): (pile: string) => string {
  const readings = readingsOf(script);
  const nukta = blockOf(script)[NUKTA_OFFSET];
  const placeOf = (sign: string): number => {
    const id = readings.get(sign)?.[0];
    if (sign === nukta && !id) return 0;
    return categoryOf(id) === 'mark' && id !== 'virama' ? 2 : 1;
  };
  return (pile) => [...new Set(pile)].sort((a, b) => placeOf(a) - placeOf(b)).join('');
}
