import { glyphsOf } from '../glyphs';
import { memoize } from '../memoize';
import { scriptOf } from '../scripts';
import type { PhonemeId, ScriptId } from '../types';
import { blockOf, readingsOf } from './characters';
import { categoryOf, endsDeadConsonant, oneOf } from './letter-kinds';
import { become, DROP, type Edit, type Rows, type Step, type TracedWord } from './rewrite';
import { tidierFor } from './tidy';

export interface WrittenWord extends TracedWord {
  /** The tidied word, into which `origins` point. */
  text: string;
}

type Parser = (text: string) => WrittenWord;

/** T1, second half: turns a word into rows. Joiners, avagraha and a stray nukta have none. */
export const getParser = memoize((script: ScriptId): Parser => {
  const tidy = tidierFor(script);
  const parse = createParser(script, readingsOf(script));
  return (typed) => parse(tidy(typed));
});

/** Like `getParser`, but cheaper to initialise: the word must be in NFC and use only chart letters. */
export const getChartParser = memoize((script: ScriptId): Parser =>
  createParser(script, new Map(Array.from(glyphsOf(script), ([id, glyph]) => [glyph, [id]]))),
);

function createParser(script: ScriptId, readings: ReadonlyMap<string, Rows>): Parser {
  // An array and a set of numbers, since this loop runs for every character.
  const { unicodeBase } = scriptOf(script);
  const singles = blockOf(script).map((character) => readings.get(character));
  const secondHalves = new Set(
    [...readings.keys()].filter((key) => key.length === 2).map((key) => key.charCodeAt(1)),
  );

  return (text) => {
    const rows: PhonemeId[] = [];
    const origins: number[] = [];
    for (let at = 0; at < text.length; at++) {
      const mayBeTwo = at + 1 < text.length && secondHalves.has(text.charCodeAt(at + 1));
      const twoAsOne = mayBeTwo ? readings.get(text.slice(at, at + 2)) : undefined;
      for (const id of twoAsOne ?? singles[text.charCodeAt(at) - unicodeBase] ?? []) {
        if (rows.length > 0 && isSignOnVowel(rows[rows.length - 1]!, id)) {
          rows[rows.length - 1] = id.replace('sign-', '');
        } else {
          rows.push(id);
          origins.push(at);
        }
      }
      if (twoAsOne) at++;
    }
    return { text, rows, origins };
  };
}

/** A vowel letter typed as a carrier and a sign: अ + ॅ for ॲ, ੲ + ੀ for ਈ. */
function isSignOnVowel(previous: PhonemeId, id: PhonemeId): boolean {
  return categoryOf(previous) === 'vowel' && categoryOf(id) === 'vowelSign';
}

const isBatCarrier = oneOf('a', 'aa', 'ee');

/** অ্যা and ಆ್ಯ are one vowel, that of English "bat". */
function readBatVowel(rows: Rows, at: number): Edit | null {
  if (rows[at + 1] !== 'virama' || rows[at + 2] !== 'ya' || !isBatCarrier(rows[at])) return null;
  return { count: rows[at + 3] === 'sign-aa' ? 4 : 3, rows: ['candra-e'] };
}

/** A chillu has no vowel for a virama to remove. */
function dropViramaOnChillu(rows: Rows, at: number): Edit | null {
  return rows[at] === 'virama' && endsDeadConsonant(rows[at - 1]) ? DROP : null;
}

/** ു് is today's ്, and ൻറ is today's ന്റ. */
function readOlderMalayalam(rows: Rows, at: number): Edit | null {
  if (rows[at] === 'sign-u' && rows[at + 1] === 'virama') return DROP;
  return rows[at] === 'chillu-n' && rows[at + 1] === 'rra' ? become('na', 'virama') : null;
}

/** T1's spellings that mean something other than their letters one by one. */
export const READING_STEPS: Partial<Record<ScriptId, readonly Step[]>> = {
  beng: [readBatVowel],
  knda: [readBatVowel],
  mlym: [dropViramaOnChillu, readOlderMalayalam],
};
