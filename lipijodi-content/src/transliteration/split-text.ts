import { memoize } from '../memoize';
import type { ScriptId } from '../types';
import { blockOf, INVISIBLES } from './characters';

export interface Stretch {
  text: string;
  /** False for spaces, digits, punctuation and other scripts. */
  isWord: boolean;
}

function charactersOf(script: ScriptId, kind: RegExp): string {
  return blockOf(script)
    .filter((character) => kind.test(character))
    .join('');
}

/** Cuts text into the script's words and whatever lies between them. */
export const splitterOf = memoize((script: ScriptId): ((text: string) => Stretch[]) => {
  const letters = charactersOf(script, /[\p{L}\p{M}]/u);
  // An invisible character belongs to a word only if it touches one, so emoji keep their joiners.
  // The look-behind stops a long run of them from being scanned once for each.
  const word = new RegExp(
    `(?<![${INVISIBLES}])[${INVISIBLES}]*[${letters}][${letters}${INVISIBLES}]*`,
    'g',
  );

  return (text) => {
    const stretches: Stretch[] = [];
    let end = 0;
    for (let match = word.exec(text); match; match = word.exec(text)) {
      if (match.index > end) stretches.push({ text: text.slice(end, match.index), isWord: false });
      stretches.push({ text: match[0], isWord: true });
      end = word.lastIndex;
    }
    if (end < text.length) stretches.push({ text: text.slice(end), isWord: false });
    return stretches;
  };
});

/** Turns the script's digits into 0–9, and leaves all else as it is. */
export const digitWriterOf = memoize((script: ScriptId): ((text: string) => string) => {
  const digits = charactersOf(script, /\p{Nd}/u);
  const digit = new RegExp(`[${digits}]`, 'g');
  return (text) => text.replace(digit, (found) => String(digits.indexOf(found)));
});
