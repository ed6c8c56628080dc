import { memoize } from '../memoize';
import type { ScriptId } from '../types';
import { blockOf, INVISIBLES } from './characters';

export interface Stretch {
  text: string;
  /** False for spaces, digits, punctuation and other scripts. */
  isWord: boolean;
}

const patternsOf = memoize((script: ScriptId): { word: RegExp; digit: RegExp } => {
  const only = (kind: RegExp): string =>
    blockOf(script)
      .filter((character) => kind.test(character))
      .join('');
  const letters = only(/[\p{L}\p{M}]/u);
  return {
    // An invisible character belongs to a word only if it touches one, so emoji keep their joiners.
    // The look-behind stops a long run of them from being scanned once for each.
    word: new RegExp(
      `(?<![${INVISIBLES}])[${INVISIBLES}]*[${letters}][${letters}${INVISIBLES}]*`,
      'g',
    ),
    digit: new RegExp(`[${only(/\p{Nd}/u)}]`, 'g'),
  };
});

/** Cuts text into the script's words and whatever lies between them. */
export function splitText(text: string, script: ScriptId): Stretch[] {
  const { word } = patternsOf(script);
  const stretches: Stretch[] = [];
  let end = 0;
  for (let match = word.exec(text); match; match = word.exec(text)) {
    if (match.index > end) stretches.push({ text: text.slice(end, match.index), isWord: false });
    stretches.push({ text: match[0], isWord: true });
    end = word.lastIndex;
  }
  if (end < text.length) stretches.push({ text: text.slice(end), isWord: false });
  return stretches;
}

const ZERO_OFFSET = 0x66;

export function withPlainDigits(text: string, script: ScriptId): string {
  return text.replace(patternsOf(script).digit, (digit) =>
    String(blockOf(script).indexOf(digit) - ZERO_OFFSET),
  );
}
