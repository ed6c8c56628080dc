import { scriptRuns, type ScriptId } from '../src';
import { DOTTED_CIRCLE, glyphsOf } from '../src/glyphs';
import { memoize } from '../src/memoize';
import { startsWithCombiningSign } from '../src/transliteration/characters';
import { checkFonts } from './fonts';

/** About three lines on a phone's card. */
const MAX_SENTENCE_CHARS = 115;
const JARGON = /retroflex|aspirat|voiced|voiceless|dental|palatal|velar|fricative|schwa|phoneme/i;

const anyLetterOf = memoize((script: ScriptId): RegExp => {
  // Longest first, so that a dotted letter takes its dot with it.
  const glyphs = [...glyphsOf(script).values()].sort((a, b) => b.length - a.length);
  return new RegExp(glyphs.join('|'), 'g');
});

/** Text that should be wholly in one script's everyday alphabet. */
export function* checkSpelling(text: string, script: ScriptId): Iterable<string> {
  const strays = text.replace(anyLetterOf(script), '').replace(DOTTED_CIRCLE, '');
  if (text === '') yield `nothing is written in ${script}`;
  if (strays !== '') yield `"${strays}" in ${text} is not a letter of ${script}`;
  if (text !== text.normalize('NFC')) yield `${text} is not in NFC`;
  yield* checkFonts(text);
}

/** English with Indic letters and words in it. */
export function* checkSentence(sentence: string): Iterable<string> {
  if (!/^[^a-z\s.!?][^.!?]*\.$/.test(sentence)) yield `not one sentence: ${sentence}`;
  if (/[{}]/.test(sentence)) yield `a slot is not filled: ${sentence}`;
  if (sentence.length > MAX_SENTENCE_CHARS) yield `too long for a card: ${sentence}`;
  if (JARGON.test(sentence)) yield `not plain words: ${sentence}`;
  for (const { text, scriptId } of scriptRuns(sentence)) {
    // A dotted circle will not do: after English text, Chromium draws it twice.
    if (startsWithCombiningSign(text.replace(DOTTED_CIRCLE, ''))) {
      yield `a sign needs a letter to sit on: ${sentence}`;
    }
    if (scriptId) yield* checkSpelling(text, scriptId);
  }
}
