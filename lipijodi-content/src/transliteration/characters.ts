import { glyphsOf } from '../glyphs';
import { memoize } from '../memoize';
import { scriptOf } from '../scripts';
import { SCRIPT_IDS, type PhonemeId, type ScriptId } from '../types';
import type { Rows } from './rewrite';

export const ZWNJ = '\u200C';
export const ZWJ = '\u200D';
/** The joiners, and what else pasted text hides: soft hyphen, zero-width space, direction marks, BOM. */
export const INVISIBLES = `\u00AD\u200B${ZWNJ}${ZWJ}\u200E\u200F\u2060\uFEFF`;

const BLOCK_SIZE = 0x80;
/** The blocks run in parallel up to the virama. After it, each has signs of its own. */
const LAST_PARALLEL_OFFSET = 0x4d;

/** Letters outside the everyday alphabets that the row at their offset would misread or miss. */
const RARE_LETTERS: readonly (readonly [characters: string, rows: Rows])[] = [
  ['ॐૐௐ', ['oo', 'ma', 'virama']],
  ['ੴ', ['i', 'ka', 'oo', 'a', 'tippi', 'ka', 'sign-aa', 'ra']],
  ['ੲ', ['i']],
  ['ൟ', ['ii']],
  ['ੳॶ', ['u']],
  ['ॷ', ['uu']],
  ['ऄ', ['e']],
  ['ॳॴ', ['a']],
  ['ॵ', ['au']],
  ['ॠৠૠౠೠൠ', ['ri']],
  ['\u0944\u09C4\u0AC4\u0C44\u0CC4\u0D44', ['sign-ri']],
  ['ऌॡঌৡઌૡఌౡಌೡഌൡ', ['la', 'sign-i']],
  [
    '\u0962\u0963\u09E2\u09E3\u0AE2\u0AE3\u0C62\u0C63\u0CE2\u0CE3\u0D62\u0D63',
    ['virama', 'la', 'sign-i'],
  ],
  ['ॻ', ['ga']],
  ['ౘ', ['ca']],
  ['ॼౙ', ['ja']],
  ['ॸॾ', ['dda']],
  ['ॿ', ['ba']],
  ['ॺ', ['ya']],
  ['ৰ', ['ra']],
  ['ৱ', ['va']],
  ['ೞ', ['llla']],
  ['ౚഺ', ['rra']],
  ['ॹૹ', ['za']],
  ['ൿ', ['ka', 'virama']],
  ['ౝೝ', ['na', 'virama']],
  ['ൔ', ['ma', 'virama']],
  ['ൕ', ['ya', 'virama']],
  ['ൖ', ['llla', 'virama']],
  ['\u0D4E', ['chillu-r']],
  ['\u0A75', ['virama', 'ya']],
  ['\u0D3B\u0D3C', ['virama']],
  ['\u09FC\u0C04\u0CF3\u0D00\u0D04', ['anusvara']],
  ['\u0900\u0C00\u0C80', ['candrabindu']],
  ['ೱೲ', ['visarga']],
];

export const blockOf = memoize((script: ScriptId): readonly string[] =>
  Array.from({ length: BLOCK_SIZE }, (_, offset) =>
    String.fromCharCode(scriptOf(script).unicodeBase + offset),
  ),
);

/** The first script to use a slot names it, so Tamil's ஃ does not take the visarga's. */
const rowsByOffset = memoize((): ReadonlyMap<number, PhonemeId> => {
  const rows = new Map<number, PhonemeId>();
  for (const script of SCRIPT_IDS) {
    for (const [id, glyph] of glyphsOf(script)) {
      const offset = blockOf(script).indexOf(glyph);
      if (offset >= 0 && offset <= LAST_PARALLEL_OFFSET && !rows.has(offset)) rows.set(offset, id);
    }
  }
  return rows;
});

/** The rows that each of a script's letters is read as. Dotted letters and ஃப are keys too. */
export const readingsOf = memoize((script: ScriptId): ReadonlyMap<string, Rows> => {
  const readings = new Map<string, Rows>();
  blockOf(script).forEach((character, offset) => {
    const rare = RARE_LETTERS.find(([characters]) => characters.includes(character));
    const parallel = rowsByOffset().get(offset);
    if (rare) readings.set(character, rare[1]);
    else if (parallel) readings.set(character, [parallel]);
  });
  for (const [id, glyph] of glyphsOf(script)) readings.set(glyph, [id]);
  return readings;
});

export function startsWithCombiningSign(text: string): boolean {
  return /^\p{M}/u.test(text);
}
