import { glyphIn } from '../glyphs';
import { memoize } from '../memoize';
import { allPhonemes } from '../phonemes';
import type { ScriptId } from '../types';
import { isBase } from './letter-kinds';
import { getParser, READING_STEPS } from './read-word';
import { applySteps, type Rows, type TracedWord } from './rewrite';
import { getReaderSoundSteps, soundSteps } from './sound-steps';
import { spellingSteps } from './spelling-steps';
import { digitWriterOf, splitterOf } from './split-text';

type Line = 'letters' | 'sounds';

/** The text letter for letter, in the everyday alphabet of `to`. Other text passes through. */
export function transliterate(text: string, from: ScriptId, to: ScriptId): string {
  return converterOf(from, to, 'letters')(text);
}

/** The text as it is said. Equal to `transliterate` wherever the letters do not mislead. */
export function soundsLike(text: string, from: ScriptId, to: ScriptId): string {
  return converterOf(from, to, 'sounds')(text);
}

/** Writes one word's phonetic transcription, which is in Devanagari, for a reader of `to`. */
export function convertTranscription(transcription: string, to: ScriptId): string {
  const word = applySteps(getParser('deva')(transcription), getReaderSoundSteps(to));
  return writerOf(to)(respellerOf('deva', to, 'letters')(word).rows);
}

type Converter = (text: string) => string;
type ByScript<Value> = Partial<Record<ScriptId, Value>>;

// Not `memoize`, which takes a good part of a word's time just to build its key.
const converters: Record<Line, ByScript<ByScript<Converter>>> = { letters: {}, sounds: {} };

function converterOf(from: ScriptId, to: ScriptId, line: Line): Converter {
  const fromSource = (converters[line][from] ??= {});
  return (fromSource[to] ??= buildConverter(from, to, line));
}

function buildConverter(from: ScriptId, to: ScriptId, line: Line): Converter {
  const split = splitterOf(from);
  const read = getParser(from);
  const respell = respellerOf(from, to, line);
  const write = writerOf(to);
  const writeDigits = digitWriterOf(from);
  return (text) => {
    let result = '';
    for (const stretch of split(text)) {
      result += stretch.isWord
        ? write(respell(read(stretch.text)).rows)
        : writeDigits(stretch.text);
    }
    return result;
  };
}

/** The whole-word pass, from the rows that were read to the rows that will be written. */
export const respellerOf = memoize(
  (from: ScriptId, to: ScriptId, line: Line): ((written: TracedWord) => TracedWord) => {
    const reading = READING_STEPS[from] ?? [];
    const sounds = line === 'sounds' ? soundSteps(from, to) : [];
    const spelling = spellingSteps(from, to);
    return (written) => {
      const word = applySteps(written, reading);
      const said = applySteps(word, sounds);
      return isLoneLetter(word.rows) ? said : applySteps(said, spelling);
    };
  },
);

/** One letter, bare or with one sign or mark. It gets no repairs, so that it matches the chart. */
function isLoneLetter(rows: Rows): boolean {
  return rows.length <= 2 && !isBase(rows[1]);
}

/** Writes each row as the chart does, so nothing outside the everyday alphabet can come out. */
export const writerOf = memoize((script: ScriptId): ((rows: Rows) => string) => {
  const glyphs = new Map(allPhonemes().map(({ id }) => [id, glyphIn(script, id)]));
  return (rows) => rows.reduce((text, id) => text + glyphs.get(id), '');
});
