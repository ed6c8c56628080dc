import falseFriends from '../data/false-friends.json';
import { labelOf } from './labels';
import { lettersOf } from './letters';
import type { FalseFriend, ScriptId } from './types';

const FALSE_FRIENDS: Record<string, string[]> = falseFriends;

/** Letters of the known script that look like this target glyph. The data lists each pair once. */
export function falseFriendsOf(known: ScriptId, target: ScriptId, glyph: string): FalseFriend[] {
  const pairs = FALSE_FRIENDS[`${known} ${target}`] ?? FALSE_FRIENDS[`${target} ${known}`] ?? [];
  return pairs
    .map((pair) => pair.split(' '))
    .filter((pair) => pair.includes(glyph))
    .map((pair) => {
      const friend = lettersOf(known).find((letter) => pair.includes(letter.glyph));
      if (!friend) throw new Error(`The false friend of ${glyph} is not a letter of ${known}`);
      return { knownGlyph: friend.glyph, label: labelOf(known, friend.phonemeId) };
    });
}
