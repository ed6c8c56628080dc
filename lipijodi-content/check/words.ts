import type { PhonemeId, ScriptId } from '../src';
import { named, type Content } from './content';
import { checkSpelling } from './text';

const MIN_WORDS = 200;
const MILESTONES = [
  { cards: 10, minWords: 5 },
  { cards: 30, minWords: 80 },
];

/** Letters on the chart that no everyday word uses. */
const WITHOUT_EXAMPLE: Partial<Record<ScriptId, readonly PhonemeId[]>> = {
  deva: ['nga'],
  guru: ['nga', 'nya'],
  gujr: ['nga'],
  telu: ['nga', 'rra'],
  knda: ['nga'],
};

export function* checkWordEntries(content: Content, script: ScriptId): Iterable<string> {
  for (const { text, meaning } of content.wordsOf(script)) {
    yield* checkSpelling(text, script);
    if (!/[a-z]/i.test(meaning)) yield `${text} has no English meaning`;
  }
}

export function* checkWordCounts(content: Content, script: ScriptId): Iterable<string> {
  const words = content.wordsOf(script);
  if (words.length < MIN_WORDS) yield `${words.length} words, but ${MIN_WORDS} are needed`;

  const order = content.teachingOrder(script).map(({ phonemeId }) => phonemeId);
  for (const { cards, minWords } of MILESTONES) {
    const taught = new Set(order.slice(0, cards));
    const { length } = words.filter(({ phonemeIds }) => phonemeIds.every((id) => taught.has(id)));
    if (length < minWords) {
      yield `the first ${cards} cards unlock ${length} words, but ${minWords} are needed`;
    }
  }
}

export function* checkExamples(content: Content, script: ScriptId): Iterable<string> {
  const used = new Set(content.wordsOf(script).flatMap(({ phonemeIds }) => phonemeIds));
  for (const letter of content.lettersOf(script)) {
    const isExempt = WITHOUT_EXAMPLE[script]?.includes(letter.phonemeId);
    if (!isExempt && !used.has(letter.phonemeId)) yield `${named(letter)} is in no word`;
  }
}
