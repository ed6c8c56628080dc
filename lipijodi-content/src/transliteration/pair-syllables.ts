import type { ScriptId, Spelling } from '../types';
import { startsWithCombiningSign } from './characters';
import { isBase } from './letter-kinds';
import { getParser } from './read-word';
import type { Rows } from './rewrite';
import { digitWriterOf, splitterOf } from './split-text';
import { syllableStarts } from './syllable-starts';
import { respellerOf, writerOf } from './transliterate';

/**
 * Each syllable beside its part of the main line: the `knownText`s joined equal `transliterate`.
 * What lies between two words is a piece of its own.
 */
export function pairSyllables(text: string, from: ScriptId, to: ScriptId): readonly Spelling[] {
  const pieces = splitterOf(from)(text).flatMap((stretch) =>
    stretch.isWord
      ? pairWord(stretch.text, from, to)
      : { text: stretch.text, knownText: digitWriterOf(from)(stretch.text) },
  );
  return mergeFragments(pieces);
}

function pairWord(typed: string, from: ScriptId, to: ScriptId): Spelling[] {
  const word = getParser(from)(typed);
  const { rows, origins } = respellerOf(from, to, 'letters')(word);
  const write = writerOf(to);

  const cuts = [{ inText: 0, inRows: 0 }];
  let inRows = 0;
  for (const inText of syllableStarts(word, from).slice(1)) {
    // Stopping only at a base leaves addak and tippi on the letter that they are drawn over.
    while (inRows < rows.length && (origins[inRows]! < inText || !isBase(rows[inRows]))) inRows++;
    if (!leansOnVirama(rows, inRows, to)) cuts.push({ inText, inRows });
  }
  return cuts.map((cut, i) => ({
    text: word.text.slice(cut.inText, cuts[i + 1]?.inText),
    knownText: write(rows.slice(cut.inRows, cuts[i + 1]?.inRows)),
  }));
}

/** A cut here would show the virama that Gurmukhi never shows, or turn Bengali ্য into j. */
function leansOnVirama(rows: Rows, at: number, script: ScriptId): boolean {
  return (
    rows[at - 1] === 'virama' && (script === 'guru' || (script === 'beng' && rows[at] === 'ya'))
  );
}

/** Joins a piece that cannot be drawn alone, such as the sign in ◌ि, to its neighbour. */
function mergeFragments(pieces: readonly Spelling[]): Spelling[] {
  const merged: Spelling[] = [];
  for (const piece of pieces) {
    const last = merged[merged.length - 1];
    if (last && (isFragment(piece.text) || isFragment(piece.knownText) || !last.knownText)) {
      last.text += piece.text;
      last.knownText += piece.knownText;
    } else {
      merged.push(piece);
    }
  }
  return merged.filter((piece) => piece.knownText);
}

function isFragment(text: string): boolean {
  return text === '' || startsWithCombiningSign(text);
}
