import fc from 'fast-check';
import {
  carriersOf,
  comparison,
  faceOf,
  joinedForms,
  pairSyllables,
  SCRIPT_IDS,
  scriptOf,
  pronounceWord,
  syllablesOf,
  transliterate,
  wordsOf,
  type ScriptId,
  type Spelling,
} from 'lipijodi-content';
import { describe, expect, it } from 'vitest';

import { loadShaper } from '../../../dev/tools/shaper';
import { centreShiftEm, LINE_HEIGHT_EM, textWidthEm } from './glyph-metrics';

function courseSpellings(known: ScriptId, target: ScriptId): Spelling[] {
  const letters = comparison(known, target).flatMap(({ phonemeId, glyph, knownGlyph, face }) => [
    { text: glyph, knownText: knownGlyph },
    face,
    ...carriersOf(target, phonemeId).map((carrier) => faceOf(known, target, phonemeId, carrier)),
  ]);
  const drills = [...syllablesOf(target), ...wordsOf(target)].flatMap(({ text }) => [
    { text, knownText: transliterate(text, target, known) },
    { text, knownText: pronounceWord(text, target, known) },
    ...pairSyllables(text, target, known),
  ]);
  return [...letters, ...joinedForms(known, target), ...drills];
}

describe.each(SCRIPT_IDS)('%s, against HarfBuzz', async (script) => {
  const { shape, middle } = await loadShaper(script);
  const inCourses = SCRIPT_IDS.filter((other) => other !== script).flatMap((other) => [
    ...courseSpellings(other, script).map(({ text }) => text),
    ...courseSpellings(script, other).map(({ knownText }) => knownText),
  ]);
  const shownTexts = [scriptOf(script).ownName, ...new Set(inCourses)];

  it('underestimates no letter, syllable or word of any course', () => {
    expect(shownTexts.filter((text) => textWidthEm(text, script) < shape(text).width)).toEqual([]);
  });

  it.each(SCRIPT_IDS)('underestimates no string of syllables from %s', (source) => {
    const syllable = fc.constantFrom(...syllablesOf(source).map(({ text }) => text));
    fc.assert(
      fc.property(fc.string({ unit: syllable, minLength: 3, maxLength: 5 }), (string) => {
        const text = source === script ? string : transliterate(string, source, script);
        expect(textWidthEm(text, script)).toBeGreaterThanOrEqual(shape(text).width);
      }),
    );
  });

  it.each([
    ['syllables', syllablesOf(script)],
    ['words', wordsOf(script)],
  ])('is within 15 percent for three in four %s', (_, items) => {
    const close = items.filter(({ text }) => textWidthEm(text, script) <= 1.15 * shape(text).width);
    expect(close.length / items.length).toBeGreaterThanOrEqual(0.75);
  });

  it('keeps all ink inside the line box', () => {
    const clipped = shownTexts.filter((text) => {
      const { inkTop, inkBottom } = shape(text);
      return inkTop > middle + LINE_HEIGHT_EM / 2 || inkBottom < middle - LINE_HEIGHT_EM / 2;
    });
    expect(clipped).toEqual([]);
  });

  it('centres the letter that stands for the script on a tile', () => {
    const { inkTop, inkBottom } = shape(scriptOf(script).sample);
    const shiftedCentre = (inkTop + inkBottom) / 2 - centreShiftEm(script);
    expect(Math.abs(shiftedCentre - middle)).toBeLessThan(0.07);
  });
});

it.each([
  ['a vowel letter after a virama, which joins nothing', 'ಹೆಚ್ಐವಿ', 'knda'],
  ['a fused pair that a third consonant pulls apart', 'द्ध्वा', 'deva'],
] as const)('leaves room for %s', async (_, text, script) => {
  const { shape } = await loadShaper(script);
  expect(textWidthEm(text, script)).toBeGreaterThanOrEqual(shape(text).width);
});
