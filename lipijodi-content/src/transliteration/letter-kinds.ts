import { allPhonemes } from '../phonemes';
import type { Category, PhonemeId, ScriptId } from '../types';
import type { Rows } from './rewrite';

/** A row, or nothing when a step looks past either end of the word. */
type Neighbour = PhonemeId | undefined;

export function oneOf(...ids: Rows): (id: Neighbour) => boolean {
  return (id) => id !== undefined && ids.includes(id);
}

export function isNorthern(script: ScriptId): boolean {
  return ['deva', 'beng', 'guru', 'gujr'].includes(script);
}

// Asked several times for every letter, which is too often for `phonemeOf`.
let categories: ReadonlyMap<Neighbour, Category> | undefined;

export function categoryOf(id: Neighbour): Category | undefined {
  categories ??= new Map(allPhonemes().map((phoneme) => [phoneme.id, phoneme.category]));
  return categories.get(id);
}

export function isConsonant(id: Neighbour): boolean {
  return categoryOf(id) === 'consonant';
}

/** A vowel letter or a consonant, as against the signs and marks that sit on them. */
export function isBase(id: Neighbour): boolean {
  return isConsonant(id) || categoryOf(id) === 'vowel';
}

/** A consonant is dead when it has no vowel: it has a virama, or is a letter that never has one. */
export const endsDeadConsonant = oneOf(
  'virama',
  'khanda-ta',
  'chillu-nn',
  'chillu-n',
  'chillu-r',
  'chillu-l',
  'chillu-ll',
);

export function carriesVowel(rows: Rows, at: number): boolean {
  return isBase(rows[at]) && !endsDeadConsonant(rows[at]) && rows[at + 1] !== 'virama';
}

/** The vowel may be a letter, a sign or a consonant's built-in a. */
export function followsVowel(rows: Rows, at: number): boolean {
  return at > 0 && (categoryOf(rows[at - 1]) === 'vowelSign' || carriesVowel(rows, at - 1));
}

/** The consonant that a virama joins to the front of this letter. */
export function deadBefore(rows: Rows, at: number): Neighbour {
  return at > 1 && rows[at - 1] === 'virama' ? rows[at - 2] : undefined;
}

/** The five classes. Each runs plain, breathy, voiced, voiced and breathy, nasal. */
const CLASSES: readonly (readonly Neighbour[])[] = [
  ['ka', 'kha', 'ga', 'gha', 'nga'],
  ['ca', 'cha', 'ja', 'jha', 'nya'],
  ['tta', 'ttha', 'dda', 'ddha', 'nna'],
  ['ta', 'tha', 'da', 'dha', 'na'],
  ['pa', 'pha', 'ba', 'bha', 'ma'],
];

/** The class that contains `id`, or an empty array if `id` is not in the range ka to ma. */
export function getConsonantClass(id: Neighbour): readonly Neighbour[] {
  return CLASSES.find((members) => members.includes(id)) ?? [];
}

export function classNasalOf(id: Neighbour): Neighbour {
  return getConsonantClass(id)[4];
}

/** What comes first when a consonant is doubled: itself (kk), or its plain partner (kkh). */
export function firstOfDouble(id: PhonemeId): PhonemeId {
  for (const [plain, breathy, voiced, voicedBreathy] of CLASSES) {
    if (id === breathy) return plain!;
    if (id === voicedBreathy) return voiced!;
  }
  return id;
}
