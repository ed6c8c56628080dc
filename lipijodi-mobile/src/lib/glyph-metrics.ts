import type { ScriptId } from 'lipijodi-content';

import table from './glyph-metrics.table.json';

/** What dev/tools/measure-fonts.ts found in one bundled font, in hundredths of an em. */
export interface FontMetrics {
  centreShift: number;
  /** The most that kerning adds between two syllables. */
  gap: number;
  /** Each letter and sign. A key such as रु holds the sign's width on that one letter. */
  widths: Record<string, number>;
  /** The most that a join adds, usually below zero: for one pair (क्ष), one side (क्, ्र) or any (्). */
  joins: Record<string, number>;
}

export const UNITS_PER_EM = 100;

/** The smallest line height that keeps every syllable's ink in its line box, where Android clips. */
export const LINE_HEIGHT_EM = table.lineHeight / UNITS_PER_EM;

const FONTS: Record<ScriptId, FontMetrics> = table.fonts;
const UNLISTED_WIDTH = UNITS_PER_EM;

const NUKTA = '[\u093C\u09BC\u0A3C]';
const VIRAMA = '[\u094D\u09CD\u0A4D\u0ACD\u0BCD\u0C4D\u0CCD\u0D4D]';
const CONSONANT = '[क-हক-হਕ-ਹક-હக-ஹక-హಕ-ಹക-ഹ]';
const LETTER = `\\P{M}${NUKTA}?`;
const CLUSTER = `${LETTER}(?:(${VIRAMA})${CONSONANT}${NUKTA}?)*`;
// The cluster is missing for a lone sign, which the font draws on a dotted circle.
const SYLLABLE = new RegExp(`(?!$)(${CLUSTER})?(\\p{M}*)`, 'gu');

/** The estimate behind `textWidthEm`, in the table's units. */
export function textWidth(text: string, { gap, widths, joins }: FontMetrics): number {
  let total = 0;
  for (const [, cluster = '◌', virama, signs = ''] of text.matchAll(SYLLABLE)) {
    if (total > 0) total += gap;
    const letters = virama ? cluster.split(virama) : [cluster];
    for (const letter of letters) total += widths[letter] ?? UNLISTED_WIDTH;
    // Which letter of a cluster carries the sign depends on the script, so allow for any.
    for (const sign of signs) {
      const usual = widths[sign] ?? UNLISTED_WIDTH;
      total += Math.max(...letters.map((letter) => widths[letter + sign] ?? usual));
    }
    // A letter that has joined one neighbour may not join the next, so only one join counts.
    if (virama) {
      const [first, second] = letters;
      const keys = [cluster, first + virama, virama + second, virama];
      total += Math.min(...keys.map((key) => joins[key] ?? UNLISTED_WIDTH));
    }
  }
  return total;
}

/** A little over the width of one line of the script's letters, overhanging ink included. */
export function textWidthEm(text: string, script: ScriptId): number {
  return textWidth(text, FONTS[script]) / UNITS_PER_EM;
}

/** How far down to move one line, so that the script's ordinary letters look centred in a tile. */
export function centreShiftEm(script: ScriptId): number {
  return FONTS[script].centreShift / UNITS_PER_EM;
}
