import { describe, expect, it } from 'vitest';

import teachingOrders from '../data/teaching-order.json';
import { glyphsOf } from './glyphs';
import { SCRIPT_IDS } from './types';
import { wordsOf } from './words';

const wordOf = (script, text) => wordsOf(script).find((word) => word.text === text);

function unlockedBy(script, cardCount) {
  const taught = new Set(teachingOrders[script].slice(0, cardCount));
  return wordsOf(script).filter((word) => word.phonemeIds.every((id) => taught.has(id)));
}

describe('wordsOf', () => {
  it('gives a word its meaning, letters and syllables', () => {
    expect(wordOf('deva', 'पानी')).toEqual({
      id: 'deva-पानी',
      scriptId: 'deva',
      text: 'पानी',
      meaning: 'water',
      syllableCount: 2,
      phonemeIds: ['pa', 'sign-aa', 'na', 'sign-ii'],
    });
  });

  it.each([
    ['deva', 'स्टेशन', 3],
    ['beng', 'রসগোল্লা', 4],
    ['guru', 'ਲੱਸੀ', 2],
    ['gujr', 'અમદાવાદ', 5],
  ])('counts the written syllables of %s %s', (script, text, count) => {
    expect(wordOf(script, text).syllableCount).toBe(count);
  });

  it('builds each list once', () => {
    expect(wordsOf('taml')).toBe(wordsOf('taml'));
  });
});

describe.each(SCRIPT_IDS)('the words of %s', (script) => {
  it('number at least 200', () => {
    expect(wordsOf(script).length).toBeGreaterThanOrEqual(200);
  });

  it('each ask for exactly the letters that they show', () => {
    const idOf = new Map([...glyphsOf(script)].map(([id, glyph]) => [glyph, id]));
    // Longest first, so that a dotted letter is not taken for its plain twin.
    const glyphs = [...idOf.keys()].sort((a, b) => b.length - a.length);
    const anyGlyph = new RegExp(glyphs.join('|'), 'gu');

    for (const { text, phonemeIds } of wordsOf(script)) {
      const shown = new Set(text.match(anyGlyph).map((glyph) => idOf.get(glyph)));
      expect([...phonemeIds].sort(), text).toEqual([...shown].sort());
    }
  });

  it.each([
    [5, 10],
    [80, 30],
  ])('include %i that the first %i cards unlock', (wordCount, cardCount) => {
    expect(unlockedBy(script, cardCount).length).toBeGreaterThanOrEqual(wordCount);
  });
});
