import {
  carriersOf,
  comparison,
  type ComparisonRow,
  faceOf,
  type LetterFace,
  type PhonemeId,
  rowOf,
} from 'lipijodi-content';

import type { ScriptPair } from '@/learning/card';
import { type Random, shuffle } from '@/learning/random';

const OPTION_COUNT = 4;

/** `toKnown` shows a target letter and offers known ones; `toTarget` is the reverse. */
export type Direction = 'toKnown' | 'toTarget';

export interface QuizLetter {
  phonemeId: PhonemeId;
  face: LetterFace;
}

export interface Question {
  direction: Direction;
  answer: QuizLetter;
  options: readonly QuizLetter[];
}

interface QuestionRequest {
  phonemeId: PhonemeId;
  carrierId?: PhonemeId;
  direction: Direction;
}

export function buildQuestion(
  { knownScript, targetScript }: ScriptPair,
  { phonemeId, carrierId, direction }: QuestionRequest,
  random: Random,
): Question {
  const asked = rowOf(knownScript, targetScript, phonemeId);
  const others = shuffle(comparison(knownScript, targetScript), random);
  const sameCategory = others.filter((row) => row.category === asked.category);
  const sharedCarrier = carrierId ?? carriersOf(targetScript, phonemeId)[0];
  const candidates = [
    ...asked.lookAlikes.map((id) => rowOf(knownScript, targetScript, id)),
    ...sameCategory.filter(takesCarrier),
    ...sameCategory,
    ...others,
  ];

  // Signs share one carrier, so that only the sign tells the options apart.
  function takesCarrier(row: ComparisonRow): boolean {
    return carriersOf(targetScript, row.phonemeId).some((id) => id === sharedCarrier);
  }

  function letterOf(row: ComparisonRow): QuizLetter {
    const carrier = takesCarrier(row) ? sharedCarrier : undefined;
    const face = faceOf(knownScript, targetScript, row.phonemeId, carrier);
    return { phonemeId: row.phonemeId, face };
  }

  // Several target letters can share one known letter: from Tamil, ದ and ಧ both read த.
  function isSameOption(a: ComparisonRow, b: ComparisonRow): boolean {
    if (direction === 'toTarget') return a === b;
    return (
      a.knownGlyph === b.knownGlyph || letterOf(a).face.knownText === letterOf(b).face.knownText
    );
  }

  const offered = [asked];
  for (const candidate of candidates) {
    if (offered.length === OPTION_COUNT) break;
    if (!offered.some((row) => isSameOption(row, candidate))) offered.push(candidate);
  }
  return { direction, answer: letterOf(asked), options: shuffle(offered.map(letterOf), random) };
}

export function isRight(question: Question, chosen: QuizLetter): boolean {
  return chosen.phonemeId === question.answer.phonemeId;
}
