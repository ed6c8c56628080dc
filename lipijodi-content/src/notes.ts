import consonantNotes from '../data/notes/consonants.json';
import markNotes from '../data/notes/marks.json';
import vowelNotes from '../data/notes/vowels.json';
import { memoize } from './memoize';
import type { Pair } from './pairs';
import { getConsonantClass } from './transliteration/letter-kinds';
import type { PhonemeId } from './types';
import { fillSlots, isFor, type Audience } from './wording';

export interface NoteRule extends Audience {
  /** Phoneme ids, with spaces between. */
  letters: string;
  note: string;
  /** What `{example}` stands for, by letter or by known script. */
  example?: Partial<Record<string, string>>;
}

/** Every rule, the most particular first. */
export const noteRules = memoize((): readonly NoteRule[] => [
  ...vowelNotes,
  ...consonantNotes,
  ...markNotes,
]);

const rulesByLetter = memoize((): ReadonlyMap<PhonemeId, readonly NoteRule[]> => {
  const rules = new Map<PhonemeId, NoteRule[]>();
  for (const rule of noteRules()) {
    for (const id of rule.letters.split(' ')) rules.set(id, [...(rules.get(id) ?? []), rule]);
  }
  return rules;
});

export function noteRuleFor(pair: Pair, phonemeId: PhonemeId): NoteRule | undefined {
  return rulesByLetter()
    .get(phonemeId)
    ?.find((rule) => isFor(rule, pair));
}

export function noteFor(pair: Pair, phonemeId: PhonemeId): string | null {
  const rule = noteRuleFor(pair, phonemeId);
  if (!rule) return null;
  const example = rule.example?.[phonemeId] ?? rule.example?.[pair.known];
  const sentence = example ? rule.note.replace('{example}', example) : rule.note;
  const [voiceless, , voiced] = getConsonantClass(phonemeId);
  return fillSlots(sentence, pair, { this: phonemeId, voiceless, voiced });
}
