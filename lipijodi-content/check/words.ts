import { SCRIPT_IDS, type PhonemeId, type ScriptId } from '../src';
import { gapsIn, named, type Content } from './content';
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

/** Extended Devanagari letters for short e and o, ழ, ற and ன. Only transcriptions use them. */
const EXTENDED_DEVANAGARI = /ऎ|ऒ|\u0946|\u094A|\u0934|\u0931|\u0929/g;

export function* checkTranscriptions(content: Content, script: ScriptId): Iterable<string> {
  const wordTexts = new Set(content.wordsOf(script).map(({ text }) => text));
  const readerScripts = SCRIPT_IDS.filter((id) => id !== script);
  for (const [text, transcription] of content.getTranscriptions(script)) {
    if (!wordTexts.has(text)) yield `${text} has a transcription but is not in the word list`;
    yield* gapsIn(text, () =>
      checkSpelling(transcription.replace(EXTENDED_DEVANAGARI, ''), 'deva'),
    );
    const isRedundant = readerScripts.every(
      (to) => content.pronounceWord(text, script, to) === content.soundsLike(text, script, to),
    );
    if (isRedundant) yield `${text} has a transcription that the sound rules already produce`;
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
