import dayjs from 'dayjs';
import { type PhonemeId, type ScriptId, type Word, wordsOf } from 'lipijodi-content';

/** A prime, so that neighbouring days land far apart in a list that is grouped by theme. */
const DAILY_STRIDE = 7919;

function canRead(word: Word, met: ReadonlySet<PhonemeId>): boolean {
  return word.phonemeIds.every((id) => met.has(id));
}

export function readableWords(script: ScriptId, met: ReadonlySet<PhonemeId>): Word[] {
  return wordsOf(script).filter((word) => canRead(word, met));
}

/** The words that become readable when `added` joins the letters already met. */
export function wordsUnlockedBy(
  script: ScriptId,
  met: ReadonlySet<PhonemeId>,
  added: readonly PhonemeId[],
): Word[] {
  return readableWords(script, new Set([...met, ...added])).filter((word) => !canRead(word, met));
}

/** Words written with a letter, those with the fewest unmet letters first. */
export function exampleWords(
  script: ScriptId,
  met: ReadonlySet<PhonemeId>,
  phonemeId: PhonemeId,
): Word[] {
  const unmetIn = (word: Word): number => word.phonemeIds.filter((id) => !met.has(id)).length;
  return wordsOf(script)
    .filter((word) => word.phonemeIds.includes(phonemeId))
    .sort((a, b) => unmetIn(a) - unmetIn(b));
}

export function wordOfTheDay(words: readonly Word[], now: number): Word | undefined {
  const dayNumber = dayjs(now).diff('1970-01-01', 'day');
  return words[(dayNumber * DAILY_STRIDE) % words.length];
}
