import { glyphIn, glyphsOf } from '../glyphs';
import type { PhonemeId, ScriptId } from '../types';
import { blockOf, INVISIBLES, readingsOf, startsWithCombiningSign, ZWJ, ZWNJ } from './characters';
import { categoryOf, isBase, isConsonant } from './letter-kinds';

/** Key sequences that draw like one letter, each beside the letter that was meant. */
const RETYPED: readonly (readonly [keys: readonly string[], meant: string])[] = [
  [['ണ്', ZWJ], 'ൺ'],
  [['ന്', ZWJ], 'ൻ'],
  [['ര്', ZWJ], 'ർ'],
  [['ല്', ZWJ], 'ൽ'],
  [['ള്', ZWJ], 'ൾ'],
  [['ত্', ZWJ], 'ৎ'],
  [['ൻ', '്', 'റ'], 'ന്റ'],
  [['ഇ', 'ൗ'], 'ഈ'],
  [['ഉ', 'ൗ'], 'ഊ'],
  [['എ', 'െ'], 'ഐ'],
  [['ഒ', 'ാ'], 'ഓ'],
  [['െ', 'െ'], 'ൈ'],
  [['ാ', 'െ'], 'ൊ'],
  [['ാ', 'േ'], 'ോ'],
  [['ா', 'ெ'], 'ொ'],
  [['ா', 'ே'], 'ோ'],
  [['া', 'ে'], 'ো'],
  [['ए', 'े'], 'ऐ'],
  [['आ', 'े'], 'ओ'],
  [['आ', 'ै'], 'औ'],
  [['आ', 'ॅ'], 'ऑ'],
  [['ा', 'े'], 'ो'],
  [['ा', 'ै'], 'ौ'],
  [['ा', 'ॅ'], 'ॉ'],
  [['આ', 'ે'], 'ઓ'],
  [['આ', 'ૈ'], 'ઔ'],
  [['આ', 'ૅ'], 'ઑ'],
  [['ા', 'ે'], 'ો'],
  [['ા', 'ૈ'], 'ૌ'],
  [['ા', 'ૅ'], 'ૉ'],
];

/** Unicode's own limit for stream-safe text. Normalising a longer pile takes quadratic time. */
const MAX_SIGNS_ON_A_LETTER = 30;
const NUKTA_OFFSET = 0x3c;
/** The order in which the signs on one letter are stored. */
const PLACES = { nukta: 0, vowelSignOrVirama: 1, mark: 2 };

/** T1, first half: gives one encoding to all the ways of typing what looks like the same word. */
export function tidierFor(script: ScriptId): (word: string) => string {
  const signs = blockOf(script).filter(startsWithCombiningSign);
  const sign = `[${signs.join('')}]`;
  const places = new Map(signs.map((each) => [each, placeInPile(each, script)]));
  const virama = glyphIn(script, 'virama');
  const joiner = `[${ZWNJ}${ZWJ}]`;
  // These joiners choose how a cluster is drawn (ఆన్‌లైన్, র‍্যা), so the written word keeps them.
  const shaping = `(?:${glyphIn(script, 'ra')}${ZWJ})?${virama}${joiner}?`;

  const strayInvisible = new RegExp(`(${shaping})|[${INVISIBLES}]`, 'g');
  const overlongPile = new RegExp(`(${sign}{${MAX_SIGNS_ON_A_LETTER}})${sign}+`, 'g');
  const meantBy = new Map(RETYPED.map(([keys, meant]) => [keys.join(''), meant]));
  const retyped = new RegExp([...meantBy.keys()].join('|'), 'g');
  const joinerInPile = new RegExp(`${virama}${joiner}(?=${sign})`, 'g');
  const pile = new RegExp(`${sign}{2,}`, 'g');
  const untidy = new RegExp(`${unusualPattern(script)}|${retyped.source}`);
  const onceEachInOrder = (typed: string): string =>
    [...new Set(typed)].sort((a, b) => places.get(a)! - places.get(b)!).join('');

  return (word) => {
    if (!untidy.test(word)) return word;
    return word
      .replace(overlongPile, '$1')
      .normalize('NFD')
      .replace(strayInvisible, '$1')
      .replace(retyped, (typed) => meantBy.get(typed)!)
      .replace(joinerInPile, virama)
      .replace(pile, onceEachInOrder)
      .normalize('NFC');
  };
}

/** Most words are everyday letters with at most a sign and then a mark. This matches the rest. */
function unusualPattern(script: ScriptId): string {
  const glyphsWhere = (wanted: (id: PhonemeId) => boolean): string =>
    [...glyphsOf(script)]
      .map(([id, glyph]) => (glyph.length === 1 && wanted(id) ? glyph : ''))
      .join('');
  const sitsOnConsonant = (id: PhonemeId): boolean => !isBase(id) && !isOuterMark(id);
  return [
    `[^${glyphsWhere(() => true)}]`,
    `[^${glyphsWhere(isConsonant)}][${glyphsWhere(sitsOnConsonant)}]`,
    `[${glyphsWhere(isOuterMark)}]{2}`,
  ].join('|');
}

function isOuterMark(id: PhonemeId | undefined): boolean {
  return categoryOf(id) === 'mark' && id !== 'virama';
}

function placeInPile(sign: string, script: ScriptId): number {
  const id = readingsOf(script).get(sign)?.[0];
  if (!id && sign === blockOf(script)[NUKTA_OFFSET]) return PLACES.nukta;
  return isOuterMark(id) ? PLACES.mark : PLACES.vowelSignOrVirama;
}
