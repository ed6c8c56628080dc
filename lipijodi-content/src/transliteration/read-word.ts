import { memoize } from '../memoize';
import type { PhonemeId, ScriptId } from '../types';
import { readingsOf } from './characters';
import { categoryOf } from './letter-kinds';
import {
  become,
  DROP,
  swapRuns,
  type Edit,
  type Rows,
  type Step,
  type TracedWord,
} from './rewrite';
import { tidierOf } from './tidy';

export interface WrittenWord extends TracedWord {
  /** The tidied word, into which `origins` point. */
  text: string;
}

/** T1, second half: turns a word into rows. Joiners, avagraha and a stray nukta have none. */
export const readerOf = memoize((script: ScriptId): ((typed: string) => WrittenWord) => {
  const tidy = tidierOf(script);
  const readings = readingsOf(script);

  return (typed) => {
    const text = tidy(typed);
    const rows: PhonemeId[] = [];
    const origins: number[] = [];
    for (let at = 0; at < text.length;) {
      const two = text.slice(at, at + 2);
      const letter = readings.has(two) ? two : text[at]!;
      for (const id of readings.get(letter) ?? []) {
        if (rows.length > 0 && isSignOnVowel(rows[rows.length - 1]!, id)) {
          rows[rows.length - 1] = id.replace('sign-', '');
        } else {
          rows.push(id);
          origins.push(at);
        }
      }
      at += letter.length;
    }
    return { text, rows, origins };
  };
});

/** A vowel letter typed as a carrier and a sign: अ + ॅ for ॲ, ੲ + ੀ for ਈ. */
function isSignOnVowel(previous: PhonemeId, id: PhonemeId): boolean {
  return categoryOf(previous) === 'vowel' && categoryOf(id) === 'vowelSign';
}

/** অ্যা and ಆ್ಯ are one vowel, that of English "bat". */
const readBatVowel = swapRuns(
  [['a', 'virama', 'ya', 'sign-aa'], ['candra-e']],
  [['ee', 'virama', 'ya', 'sign-aa'], ['candra-e']],
  [['aa', 'virama', 'ya', 'sign-aa'], ['candra-e']],
  [['aa', 'virama', 'ya'], ['candra-e']],
);

/** ു് is today's ്, and ൻറ is today's ന്റ. */
function readOlderMalayalam(rows: Rows, at: number): Edit | null {
  if (rows[at] === 'sign-u' && rows[at + 1] === 'virama') return DROP;
  return rows[at] === 'chillu-n' && rows[at + 1] === 'rra' ? become('na', 'virama') : null;
}

/** T1's spellings that mean something other than their letters one by one. */
export const READING_STEPS: Partial<Record<ScriptId, readonly Step[]>> = {
  beng: [readBatVowel],
  knda: [readBatVowel],
  mlym: [readOlderMalayalam],
};
