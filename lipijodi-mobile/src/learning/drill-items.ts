import {
  type PhonemeId,
  type ScriptId,
  type Syllable,
  syllablesOf,
  type Word,
} from 'lipijodi-content';

import { starterLetters } from '@/learning/letters';
import { pick, preferring, type Random, randomInt } from '@/learning/random';
import { readableWords } from '@/learning/words';

export const DRILL_LEVELS = ['syllables', 'strings', 'words'] as const;
export type DrillLevel = (typeof DRILL_LEVELS)[number];

const MIN_WORDS = 5;
const MIN_JOINABLE_SYLLABLES = 4;
const MIN_STRING_SYLLABLES = 3;
const MAX_STRING_SYLLABLES = 5;

/** Something to read aloud. Only a real word has a meaning. */
export interface DrillItem {
  text: string;
  phonemeIds: readonly PhonemeId[];
  meaning?: string;
}

/** What a learner can be asked to read. */
export interface DrillStock {
  syllables: readonly Syllable[];
  words: readonly Word[];
}

export function stockDrill(script: ScriptId, met: ReadonlySet<PhonemeId>): DrillStock {
  const own = syllablesFrom(script, met);
  const isEnough = own.filter(({ middle }) => middle).length >= MIN_JOINABLE_SYLLABLES;
  const canOpenString = own.some(({ first }) => first);
  const withStarters = new Set([...met, ...starterLetters(script)]);
  return {
    syllables: isEnough && canOpenString ? own : syllablesFrom(script, withStarters),
    words: readableWords(script, met),
  };
}

/** The level asked for, or strings while there are too few words to practise. */
export function availableLevel(stock: DrillStock, wanted: DrillLevel): DrillLevel {
  return wanted === 'words' && stock.words.length < MIN_WORDS ? 'strings' : wanted;
}

/** `shown` holds the texts asked so far, oldest first. */
export function drawItem(
  stock: DrillStock,
  level: DrillLevel,
  shown: readonly string[],
  random: Random,
): DrillItem {
  if (level === 'strings') return drawString(stock.syllables, shown.at(-1) ?? '', random);
  const items: readonly DrillItem[] = stock[level];
  const recent = new Set(shown.slice(-Math.ceil(items.length / 2)));
  const rested = preferring(items, ({ text }) => !recent.has(text));
  return pick(rested, random);
}

function drawString(syllables: readonly Syllable[], previous: string, random: Random): DrillItem {
  const fitting = (place: 'first' | 'middle' | 'last'): Syllable[] =>
    syllables.filter((syllable) => syllable[place]);
  const length = randomInt(MIN_STRING_SYLLABLES, MAX_STRING_SYLLABLES, random);
  const endings = preferring(fitting('last'), ({ text }) => !previous.endsWith(text));
  const ending = pick(endings, random);
  // One that can only stand last (ൽ, ৎ) has no vowel, so it adds no syllable.
  const middleCount = length - (ending.middle ? 2 : 1);
  const parts = [
    pick(fitting('first'), random),
    ...Array.from({ length: middleCount }, () => pick(fitting('middle'), random)),
    ending,
  ];
  return {
    text: parts.map(({ text }) => text).join(''),
    phonemeIds: [...new Set(parts.flatMap(({ phonemeIds }) => phonemeIds))],
  };
}

function syllablesFrom(script: ScriptId, letters: ReadonlySet<PhonemeId>): Syllable[] {
  return syllablesOf(script).filter(({ phonemeIds }) => phonemeIds.every((id) => letters.has(id)));
}
