import { faceOf } from './faces';
import { falseFriendsOf } from './false-friends';
import { glyphIn, glyphsOf, hasLetter, spellingIn, textIn } from './glyphs';
import { labelOf } from './labels';
import { letterOf, lookAlikesOf } from './letters';
import { memoize } from './memoize';
import { noteFor } from './notes';
import { needsCarrier, phonemeOf } from './phonemes';
import type { ComparisonRow, LetterFace, PhonemeId, ScriptId } from './types';

/** Throws if the target script has no such letter. */
export const rowOf = memoize(
  (known: ScriptId, target: ScriptId, phonemeId: PhonemeId): ComparisonRow => {
    const { glyph } = letterOf(target, phonemeId);
    const face = faceOf(known, target, phonemeId);
    const exact = isExactMatch(known, phonemeId, face);
    return {
      phonemeId,
      category: phonemeOf(phonemeId).category,
      label: labelOf(target, phonemeId),
      glyph,
      knownGlyph: textIn(known, chartSpellingIn(known, phonemeId)),
      exact,
      nearestPhonemeId: exact ? null : nearestIn(known, phonemeId),
      note: noteFor({ known, target }, phonemeId),
      lookAlikes: lookAlikesOf(target, phonemeId),
      falseFriends: falseFriendsOf(known, target, glyph),
      face,
    };
  },
);

/** Every letter of the target script beside its counterpart, in chart order. */
export const comparison = memoize((known: ScriptId, target: ScriptId): readonly ComparisonRow[] =>
  [...glyphsOf(target).keys()].map((id) => rowOf(known, target, id)),
);

function isExactMatch(known: ScriptId, phonemeId: PhonemeId, face: LetterFace): boolean {
  // Gurmukhi omits a final virama, so its ਕ equals क and only approximates क्.
  if (phonemeId === 'virama') return face.knownText.includes(glyphIn(known, 'virama'));
  return hasLetter(known, phonemeId);
}

/** What a sign that is spelled with nothing amounts to. */
const BUILT_IN_VOWEL = 'a';

function chartSpellingIn(script: ScriptId, phonemeId: PhonemeId): PhonemeId[] {
  // A lone virama would not show that the addak doubles.
  if (phonemeId === 'addak' && !hasLetter(script, phonemeId)) return ['ka', 'virama', 'ka'];
  const spelling = spellingIn(script, phonemeId);
  return spelling.length > 0 ? spelling : [BUILT_IN_VOWEL];
}

/** Of a stand-in with several parts, such as ரி or न्, the full letter. */
function nearestIn(script: ScriptId, phonemeId: PhonemeId): PhonemeId {
  const spelling = spellingIn(script, phonemeId);
  return spelling.find((id) => !needsCarrier(id)) ?? spelling[0] ?? BUILT_IN_VOWEL;
}
