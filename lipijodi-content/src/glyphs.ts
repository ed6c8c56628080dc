import letters from '../data/letters.json';
import nearest from '../data/nearest.json';
import { memoize } from './memoize';
import type { PhonemeId, ScriptId } from './types';

/** What a sign sits on when it has no letter under it. */
export const DOTTED_CIRCLE = '◌';

const NEAREST: Record<PhonemeId, Partial<Record<ScriptId | 'default', PhonemeId[]>>> = nearest;

/** The script's everyday alphabet, in chart order. */
export const glyphsOf = memoize(
  (script: ScriptId): ReadonlyMap<PhonemeId, string> => new Map(Object.entries(letters[script])),
);

export function hasLetter(script: ScriptId, phonemeId: PhonemeId): boolean {
  return glyphsOf(script).has(phonemeId);
}

/**
 * The letters with which a script writes any phoneme: its own, or else the nearest.
 * Empty for the sign of "ball" in Bengali, whose built-in vowel is that sound already.
 */
export function spellingIn(script: ScriptId, phonemeId: PhonemeId): PhonemeId[] {
  if (hasLetter(script, phonemeId)) return [phonemeId];
  const standIns = NEAREST[phonemeId]?.[script] ?? NEAREST[phonemeId]?.default;
  if (!standIns) throw new Error(`${script} has neither "${phonemeId}" nor a nearest letter`);
  return standIns.flatMap((standIn) => spellingIn(script, standIn));
}

/** `spellingIn`, written out. */
export function glyphIn(script: ScriptId, phonemeId: PhonemeId): string {
  return glyphsOf(script).get(phonemeId) ?? textIn(script, spellingIn(script, phonemeId));
}

export function textIn(script: ScriptId, phonemeIds: readonly PhonemeId[]): string {
  return phonemeIds.reduce((text, id) => text + glyphIn(script, id), '');
}
