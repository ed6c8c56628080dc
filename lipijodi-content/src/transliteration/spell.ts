import type { ScriptId, Word } from '../types';
import { getChartParser } from './read-word';
import { syllableStarts } from './syllable-starts';

/**
 * The distinct phoneme ids and the syllable count of one bundled word. `text` must be in NFC and
 * use only the chart letters of `script`, which the content check enforces.
 */
export function spell(text: string, script: ScriptId): Pick<Word, 'phonemeIds' | 'syllableCount'> {
  const word = getChartParser(script)(text);
  return {
    phonemeIds: [...new Set(word.rows)],
    syllableCount: syllableStarts(word, script).length,
  };
}
