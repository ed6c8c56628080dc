import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { pairSyllables, soundsLike, transliterate } from '.';

const vectors = readFileSync(new URL('vectors.tsv', import.meta.url), 'utf8')
  .trimEnd()
  .split('\n')
  .slice(1)
  .map((line) => line.split('\t'));

// The first spelling is the one that the rules give; any after it would be as right.
const first = (spellings) => spellings.split(' | ')[0];

test.each(vectors)('%s → %s: %s is %s %s (%s)', (from, to, input, mainLine, sounds) => {
  expect(transliterate(input, from, to)).toBe(first(mainLine));
  expect(soundsLike(input, from, to)).toBe(first(sounds || mainLine));
  const pieces = pairSyllables(input, from, to).map((piece) => piece.knownText);
  expect(pieces.join('')).toBe(first(mainLine));
});
