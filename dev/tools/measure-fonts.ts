// Rewrites the app's table of font metrics. Run it after changing a font or an alphabet:
//   npx tsx dev/tools/measure-fonts.ts
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  comparison,
  joinedForms,
  SCRIPT_IDS,
  wordsOf,
  type Category,
  type ScriptId,
} from 'lipijodi-content';

import {
  textWidth,
  UNITS_PER_EM,
  type FontMetrics,
} from '../../lipijodi-mobile/src/lib/glyph-metrics';
import { loadShaper, type Shaper } from './shaper';

const TABLE_FILE = path.join(__dirname, '../../lipijodi-mobile/src/lib/glyph-metrics.table.json');
/** A special case earns a line in the table only if it changes a width by more than this. */
const TOLERANCE_UNITS = 14;
const NEVER_JOINED = /^(chillu-|khanda-ta|aytam)/;

interface Alphabet {
  letters: string[];
  consonants: string[];
  vowelSigns: string[];
  marks: string[];
  virama: string;
  /** Its words and joined forms: only the pairs found here get a width of their own. */
  sampleText: string;
}

function alphabetOf(script: ScriptId): Alphabet {
  const anyOther = script === 'deva' ? 'beng' : 'deva';
  const rows = comparison(anyOther, script);
  const glyphsIn = (category: Category): string[] =>
    rows
      .filter((row) => row.category === category && !NEVER_JOINED.test(row.phonemeId))
      .map((row) => row.glyph);
  const isOneLetter = (glyph: string): boolean => /^\p{L}\p{M}?$/u.test(glyph);
  const virama = rows.find((row) => row.phonemeId === 'virama')?.glyph ?? '';
  return {
    letters: rows.map((row) => row.glyph).filter(isOneLetter),
    consonants: glyphsIn('consonant').filter(isOneLetter),
    vowelSigns: glyphsIn('vowelSign'),
    marks: glyphsIn('mark').filter((mark) => mark !== virama),
    virama,
    sampleText: [...wordsOf(script), ...joinedForms(anyOther, script)]
      .map(({ text }) => text)
      .join(' '),
  };
}

/** Every text made of one item from each list. */
function combine(...lists: string[][]): string[] {
  return lists.reduce((texts, list) => texts.flatMap((text) => list.map((item) => text + item)));
}

function largest(texts: string[], measure: (text: string) => number): number {
  return texts.reduce((most, text) => Math.max(most, measure(text)), -Infinity);
}

function median(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

/** Rounds up, ignoring floating-point dust. */
function toUnits(em: number): number {
  return Math.ceil(em * UNITS_PER_EM - 1e-6);
}

function measureWidths(alphabet: Alphabet, { shape }: Shaper): FontMetrics['widths'] {
  const { letters, consonants, vowelSigns, marks, virama } = alphabet;
  const widthOf = (text: string): number => toUnits(shape(text).width);
  const added = (base: string, sign: string): number => widthOf(base + sign) - widthOf(base);
  const widths = Object.fromEntries([' ', '◌', ...letters].map((text) => [text, widthOf(text)]));

  const carriers = ['◌', ...consonants];
  for (const sign of [...vowelSigns, virama]) {
    const typical = median(carriers.map((carrier) => added(carrier, sign)));
    widths[sign] = typical;
    for (const carrier of carriers) {
      const width = added(carrier, sign);
      if (Math.abs(width - typical) > TOLERANCE_UNITS) widths[carrier + sign] = width;
      else widths[sign] = Math.max(widths[sign], width);
    }
  }
  const bases = ['◌', ...letters, ...combine(consonants, vowelSigns)];
  for (const mark of marks) widths[mark] = largest(bases, (base) => added(base, mark));
  return widths;
}

/** `shortfall` is how much wider a text is than its estimate with a join that adds nothing. */
function measureJoins(
  { consonants, vowelSigns, marks, virama, sampleText }: Alphabet,
  shortfall: (text: string) => number,
): FontMetrics['joins'] {
  const endings = [virama, ...combine(['', ...vowelSigns], ['', ...marks])];
  const pairs = consonants.flatMap((first) =>
    consonants.map((second) => ({
      text: first + virama + second,
      sides: [first + virama, virama + second],
      added: largest(endings, (ending) => shortfall(first + virama + second + ending)),
    })),
  );

  const anyJoin = Math.max(...pairs.map((pair) => pair.added));
  const joins = { [virama]: anyJoin };
  for (const side of [...combine(consonants, [virama]), ...combine([virama], consonants)]) {
    const sharing = pairs.filter((pair) => pair.sides.includes(side));
    const added = Math.max(...sharing.map((pair) => pair.added));
    if (added < anyJoin - TOLERANCE_UNITS) joins[side] = added;
  }
  for (const { text, sides, added } of pairs) {
    const bound = Math.min(...sides.map((side) => joins[side] ?? anyJoin));
    if (added < bound - TOLERANCE_UNITS && sampleText.includes(text)) joins[text] = added;
  }
  return joins;
}

function measureGap({ consonants, vowelSigns }: Alphabet, { shape }: Shaper): number {
  const syllables = combine(consonants, ['', ...vowelSigns]);
  const kerning = (left: string, right: string): number =>
    shape(left + right).advance - shape(left).advance - shape(right).advance;
  return toUnits(largest(syllables, (left) => largest(syllables, (right) => kerning(left, right))));
}

function measureCentreShift({ letters }: Alphabet, { shape, middle }: Shaper): number {
  const centres = letters.map(shape).map(({ inkTop, inkBottom }) => (inkTop + inkBottom) / 2);
  const mean = centres.reduce((sum, centre) => sum + centre) / centres.length;
  return Math.round((mean - middle) * UNITS_PER_EM);
}

function measureLineHeight(alphabet: Alphabet, { shape, middle }: Shaper): number {
  const { letters, consonants, vowelSigns, marks, virama } = alphabet;
  const clusters = [...consonants, ...combine(consonants, [virama], consonants)];
  const syllables = [...letters, ...combine(clusters, ['', virama, ...vowelSigns])];
  const reach = largest(combine(syllables, ['', ...marks]), (text) => {
    const { inkTop, inkBottom } = shape(text);
    return Math.max(inkTop - middle, middle - inkBottom);
  });
  return toUnits(2 * reach);
}

function measureFont(alphabet: Alphabet, shaper: Shaper): FontMetrics {
  const unjoined = {
    centreShift: measureCentreShift(alphabet, shaper),
    gap: measureGap(alphabet, shaper),
    widths: measureWidths(alphabet, shaper),
    joins: { [alphabet.virama]: 0 },
  };
  const joins = measureJoins(
    alphabet,
    (text) => toUnits(shaper.shape(text).width) - textWidth(text, unjoined),
  );
  return { ...unjoined, joins };
}

async function main(): Promise<void> {
  const table = { lineHeight: 0, fonts: {} as Record<ScriptId, FontMetrics> };
  for (const script of SCRIPT_IDS) {
    const alphabet = alphabetOf(script);
    const shaper = await loadShaper(script);
    table.lineHeight = Math.max(table.lineHeight, measureLineHeight(alphabet, shaper));
    table.fonts[script] = measureFont(alphabet, shaper);
    console.log(`Measured ${script}`);
  }
  await writeFile(TABLE_FILE, `${JSON.stringify(table, null, 2)}\n`);
}

void main();
