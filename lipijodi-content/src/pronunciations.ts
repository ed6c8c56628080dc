import beng from '../data/pronunciations/beng.json';
import deva from '../data/pronunciations/deva.json';
import gujr from '../data/pronunciations/gujr.json';
import guru from '../data/pronunciations/guru.json';
import mlym from '../data/pronunciations/mlym.json';
import taml from '../data/pronunciations/taml.json';
import { hasLetter } from './glyphs';
import { memoize } from './memoize';
import { convertTranscription, soundsLike } from './transliteration';
import { isNorthern } from './transliteration/letter-kinds';
import type { ScriptId } from './types';

const TRANSCRIPTIONS: Partial<Record<ScriptId, Record<string, string>>> = {
  deva,
  beng,
  guru,
  gujr,
  taml,
  mlym,
};

/** Phonetic transcriptions by word text, for the words that the sound rules get wrong. */
export const getTranscriptions = memoize(
  (script: ScriptId): ReadonlyMap<string, string> =>
    new Map(Object.entries(TRANSCRIPTIONS[script] ?? {})),
);

/** The "Sounds like" line of one word: from its transcription if it has one, else from the rules. */
export function pronounceWord(text: string, from: ScriptId, to: ScriptId): string {
  const transcription = getTranscriptions(from).get(text);
  if (transcription === undefined || sharesSpellingConventions(from, to)) {
    return soundsLike(text, from, to);
  }
  return convertTranscription(
    from === 'beng' ? adaptBengaliTranscription(transcription, to) : transcription,
    to,
  );
}

/** A northern reader infers the silent a and nasal vowels of Hindi, Punjabi and Gujarati unaided. */
function sharesSpellingConventions(from: ScriptId, to: ScriptId): boolean {
  return isNorthern(from) && from !== 'beng' && isNorthern(to);
}

function adaptBengaliTranscription(transcription: string, to: ScriptId): string {
  // Northern readers drop a final a without a virama.
  const adapted = isNorthern(to) ? transcription.replace(/्$/, '') : transcription;
  if (hasLetter(to, 'candra-o')) return adapted;
  // The chart's fallback for ऑ is aa, which suits English loanwords. Bengali অ is closer to o.
  return adapted.replaceAll('ऑ', 'ऒ').replaceAll('ॉ', 'ॊ');
}
