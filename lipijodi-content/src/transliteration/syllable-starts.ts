import type { ScriptId } from '../types';
import { ZWNJ } from './characters';
import { carriesVowel, deadBefore, isBase, isConsonant } from './letter-kinds';
import type { WrittenWord } from './read-word';
import { hasRun, type Rows } from './rewrite';
import { isFaintU } from './sound-steps';

/** க்ஷ and both spellings of ஸ்ரீ. Every other Tamil cluster shows its dot. */
const TAMIL_JOINED_FORMS: readonly Rows[] = [
  ['ka', 'virama', 'ssa'],
  ['sa', 'virama', 'ra', 'sign-ii'],
  ['sha', 'virama', 'ra', 'sign-ii'],
];

/**
 * Where in the word's text each shape that carries a vowel begins. A joined form is one shape
 * (न·म·स्ते), and a dead consonant that is drawn apart begins no syllable (வ·ணக்·கம்).
 */
export function syllableStarts(word: WrittenWord, script: ScriptId): number[] {
  const starts: number[] = [];
  let shapeStart = 0;
  word.rows.forEach((id, at) => {
    if (!isBase(id)) return;
    if (!joinsPrevious(word, at, script)) shapeStart = word.origins[at]!;
    if (carriesVowel(word.rows, at) || (script === 'mlym' && isFaintU(word.rows, at + 1))) {
      starts.push(shapeStart);
    }
  });
  return starts;
}

function joinsPrevious(
  { text, rows, origins }: WrittenWord,
  at: number,
  script: ScriptId,
): boolean {
  if (!isConsonant(rows[at]) || !deadBefore(rows, at)) return false;
  if (text[origins[at]! - 1] === ZWNJ) return false;
  return script !== 'taml' || TAMIL_JOINED_FORMS.some((form) => hasRun(rows, at - 2, form));
}
