import { describe, expect, it } from 'vitest';

import { carriersOf, comparison, faceOf, rowOf, syllablesOf, transliterate } from '.';
import { allPairs } from './pairs';

const facesOf = ({ known, target }, { phonemeId }) =>
  [undefined, ...carriersOf(target, phonemeId)].map((id) => faceOf(known, target, phonemeId, id));

describe('faceOf', () => {
  it.each([
    ['taml', 'knda', 'sign-i', 'ma', 'ಮಿ', 'மி', 'mi'],
    ['deva', 'taml', 'virama', 'pa', 'ப்', 'प्', 'p'],
    ['taml', 'deva', 'sign-ri', undefined, 'कृ', 'கிரு', 'kri'],
    ['beng', 'deva', 'sign-candra-o', undefined, 'कॉ', 'ক', 'kaw'],
    ['deva', 'guru', 'addak', 'ma', 'ਪੱਕਾ', 'पक्का', 'pakkaa'],
    ['deva', 'guru', 'virama', undefined, 'ਪ੍ਰ', 'प्र', 'pra'],
    ['deva', 'guru', 'anusvara', undefined, 'ਕਾਂ', 'कां', 'kaañ'],
    ['guru', 'knda', 'anusvara', undefined, 'ಕಂ', 'ਕੰ', 'kam'],
    ['guru', 'taml', 'virama', undefined, 'க்', 'ਕ', 'k'],
    ['deva', 'taml', 'ma', 'ka', 'ம', 'म', 'ma'],
  ])('shows %s → %s %s on %s as %s', (known, target, id, carrier, text, knownText, label) => {
    expect(faceOf(known, target, id, carrier)).toEqual({ text, knownText, label });
  });

  it('is the chart’s face when no carrier is named', () => {
    expect(faceOf('taml', 'knda', 'sign-u')).toBe(rowOf('taml', 'knda', 'sign-u').face);
  });

  it.each(['nga', 'chillu-n', 'a', 'za'])('refuses to put a Malayalam sign on %s', (carrier) => {
    expect(() => faceOf('deva', 'mlym', 'sign-u', carrier)).toThrow(`on "${carrier}"`);
  });
});

describe('carriersOf', () => {
  it.each([
    ['deva', 'ka'],
    ['taml', 'aytam'],
    ['guru', 'addak'],
  ])('has none for %s %s', (script, id) => {
    expect(carriersOf(script, id)).toEqual([]);
  });
});

describe.each(allPairs())('the faces of $known → $target', (pair) => {
  const rows = comparison(pair.known, pair.target);
  const signs = rows.filter(({ category }) => category === 'vowelSign');

  it('put each sign on several real syllables that agree with transliteration', () => {
    const real = [...syllablesOf(pair.known), ...syllablesOf(pair.target)];
    const texts = new Set(real.map(({ text }) => text));
    for (const sign of signs) {
      expect(carriersOf(pair.target, sign.phonemeId).length).toBeGreaterThan(3);
      for (const { text, knownText } of facesOf(pair, sign)) {
        expect(knownText).toBe(transliterate(text, pair.target, pair.known));
        expect(texts.has(text), text).toBe(true);
        // The stand-ins for ृ are more than one simple syllable.
        if (sign.exact || sign.phonemeId !== 'sign-ri')
          expect(texts.has(knownText), knownText).toBe(true);
      }
    }
  });

  it('never give two letters the same answer and label', () => {
    const faces = rows.flatMap((row) => facesOf(pair, row));
    const answers = new Set(faces.map(({ knownText, label }) => `${knownText} ${label}`));
    expect(answers.size).toBe(new Set(faces.map(({ text }) => text)).size);
  });
});
