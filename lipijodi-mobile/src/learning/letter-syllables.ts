import {
  carriersOf,
  comparison,
  type ComparisonRow,
  faceOf,
  type LetterFace,
  type PhonemeId,
  syllablesOf,
} from 'lipijodi-content';

import type { ScriptPair } from '@/learning/card';
import { teachingIds } from '@/learning/letters';

const CARRIERS_SHOWN = 10;

/** A consonant with each vowel sign; a sign, or a vowel's own sign, on the commonest consonants. */
export function syllablesWith(pair: ScriptPair, letter: ComparisonRow): LetterFace[] {
  const { knownScript, targetScript } = pair;
  const signs = comparison(knownScript, targetScript).filter((row) => row.category === 'vowelSign');

  const face = (sign: ComparisonRow, consonant: PhonemeId): LetterFace =>
    faceOf(knownScript, targetScript, sign.phonemeId, consonant);
  const onConsonants = (sign: ComparisonRow): LetterFace[] =>
    teachingIds(targetScript)
      .filter((id) => carriersOf(targetScript, sign.phonemeId).includes(id))
      .slice(0, CARRIERS_SHOWN)
      .map((id) => face(sign, id));
  const isWritten = (text: string): boolean =>
    syllablesOf(targetScript).some((syllable) => syllable.text === text);

  switch (letter.category) {
    case 'consonant':
      return signs
        .filter((sign) => isWritten(letter.glyph + sign.glyph))
        .map((sign) => face(sign, letter.phonemeId));
    case 'vowel':
      return signs
        .filter((sign) => sign.phonemeId === `sign-${letter.phonemeId}`)
        .flatMap(onConsonants);
    case 'vowelSign':
    case 'mark':
      return onConsonants(letter);
  }
}
