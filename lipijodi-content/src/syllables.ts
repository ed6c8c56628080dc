import rareSyllables from '../data/rare-syllables.json';
import { textIn } from './glyphs';
import { phonemeIdsOf } from './letters';
import { memoize } from './memoize';
import { endsDeadConsonant } from './transliteration/letter-kinds';
import type { PhonemeId, ScriptId, Syllable } from './types';

const TAKE_RI = 'ka ga ta da dha na pa ba bha ma va sha sa ha'.split(' ');
const TAKE_CANDRA = 'ka ga ca ja tta dda na pa ba ma ra la va sha sa ha'.split(' ');
const NEVER_FIRST = ['nna', 'lla', 'llla', 'nnna', 'dddha', 'rha', 'yya'];
const TAKE_NO_AI_OR_AU = [...NEVER_FIRST, 'rra', 'qa', 'khha', 'ghha'];
/** These live in clusters, or on the chart alone. */
const CLUSTER_NASALS = ['nga', 'nya'];
/** Everyday syllables that the lists above would rule out. */
const EXCEPTIONS = 'ஞா ഞാ ঙা ঙি ঙে ங் ஞ் ணை ளை ழை றை னை'.split(' ');

const rareSyllablesOf = memoize(
  (script: ScriptId): ReadonlySet<string> => new Set(rareSyllables[script].split(' ')),
);

/** Whether the language really writes this sign or mark on this consonant. */
export function isWritten(script: ScriptId, consonant: PhonemeId, sign: PhonemeId): boolean {
  const text = textIn(script, [consonant, sign]);
  if (EXCEPTIONS.includes(text)) return true;
  if (rareSyllablesOf(script).has(text) || takesNoSign(script, consonant)) return false;
  switch (sign) {
    case 'sign-ri':
      return TAKE_RI.includes(consonant);
    case 'sign-candra-e':
    case 'sign-candra-o':
      return TAKE_CANDRA.includes(consonant);
    case 'sign-ai':
    case 'sign-au':
      return !TAKE_NO_AI_OR_AU.includes(consonant);
    case 'visarga':
      // As in अतः, पुनः and नमः.
      return ['ta', 'na', 'ma'].includes(consonant);
    default:
      return true;
  }
}

function takesNoSign(script: ScriptId, consonant: PhonemeId): boolean {
  return (
    endsDeadConsonant(consonant) ||
    CLUSTER_NASALS.includes(consonant) ||
    (script === 'telu' && consonant === 'rra')
  );
}

type Places = Pick<Syllable, 'first' | 'middle' | 'last'>;

const VOWEL_PLACES: Places = { first: true, middle: false, last: false };

function placesOf(script: ScriptId, consonant: PhonemeId): Places {
  if (CLUSTER_NASALS.includes(consonant)) return { first: false, middle: false, last: false };
  // Only last, so that a string never has two letters in a row without a vowel.
  if (endsDeadConsonant(consonant)) return { first: false, middle: false, last: true };
  const isNeverFirst =
    NEVER_FIRST.includes(consonant) || (script === 'taml' && consonant === 'rra');
  return { first: !isNeverFirst, middle: true, last: true };
}

/** Every syllable that a drill may use, in chart order. */
export const syllablesOf = memoize((script: ScriptId): readonly Syllable[] => {
  const syllable = (phonemeIds: PhonemeId[], places: Places): Syllable => ({
    text: textIn(script, phonemeIds),
    phonemeIds,
    ...places,
  });
  return [
    ...phonemeIdsOf(script, 'vowel').map((vowel) => syllable([vowel], VOWEL_PLACES)),
    ...phonemeIdsOf(script, 'consonant').flatMap((consonant) => {
      const places = placesOf(script, consonant);
      const withSigns = phonemeIdsOf(script, 'vowelSign')
        .filter((sign) => isWritten(script, consonant, sign))
        .map((sign) => syllable([consonant, sign], places));
      return [syllable([consonant], places), ...withSigns];
    }),
  ];
});
