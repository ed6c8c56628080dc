import { spellingIn } from '../glyphs';
import type { ScriptId, Word } from '../types';
import { readerOf } from './read-word';
import { splitterOf } from './split-text';
import { syllableStarts } from './syllable-starts';

/** The distinct rows of the script's own chart that the text is written with, and its syllables. */
export function spell(text: string, script: ScriptId): Pick<Word, 'phonemeIds' | 'syllableCount'> {
  const words = splitterOf(script)(text)
    .filter((stretch) => stretch.isWord)
    .map((stretch) => readerOf(script)(stretch.text));
  const rows = [...new Set(words.flatMap((word) => word.rows))];
  return {
    phonemeIds: [...new Set(rows.flatMap((id) => spellingIn(script, id)))],
    syllableCount: words.reduce((count, word) => count + syllableStarts(word, script).length, 0),
  };
}
