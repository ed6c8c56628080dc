import { textIn } from './glyphs';
import type { Pair } from './pairs';
import { scriptOf } from './scripts';
import { isNorthern } from './transliteration/letter-kinds';
import type { PhonemeId, ScriptId } from './types';

/** Whom a sentence is for: script ids, `north` or `south`, with spaces between. Left out: all. */
export interface Audience {
  known?: string;
  target?: string;
}

export function isFor(audience: Audience, pair: Pair): boolean {
  return covers(audience.known, pair.known) && covers(audience.target, pair.target);
}

function covers(scripts: string | undefined, script: ScriptId): boolean {
  const region = isNorthern(script) ? 'north' : 'south';
  return scripts?.split(' ').some((name) => name === script || name === region) ?? true;
}

/**
 * Fills a sentence's slots. With `known` or `target` as the side: `{side}` is the script's name,
 * `{sideLanguage}` its main language, and `{side:ka+sign-i}` those letters in that script.
 * `aliases` gives further names for letters.
 */
export function fillSlots(
  sentence: string,
  pair: Pair,
  aliases: Partial<Record<string, PhonemeId>> = {},
): string {
  return sentence.replace(
    /\{(known|target)(?:(Language)|:([a-z+-]+))?\}/g,
    (_slot, side: keyof Pair, language?: string, letters?: string) => {
      const { id, name, languages } = scriptOf(pair[side]);
      if (language) return languages[0] ?? name;
      if (!letters) return name;
      const phonemeIds = letters.split('+').map((letter) => aliases[letter] ?? letter);
      return textIn(id, phonemeIds);
    },
  );
}
