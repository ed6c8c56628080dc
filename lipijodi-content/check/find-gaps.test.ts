import { describe, expect, it } from 'vitest';

import * as content from '../src';
import { findGaps } from './find-gaps';

/** The real content, except for what one call returns. */
function spoiled(call, spoil) {
  const [name, ...ids] = call.split(' ');
  const real = { ...content };
  return {
    ...real,
    [name]: (...args) => {
      const result = real[name](...args);
      return args.join() === ids.join() ? spoil(result) : result;
    },
  };
}

const set = (fields) => (value) => ({ ...value, ...fields });
const setFirst =
  (fields) =>
  ([first, ...rest]) => [{ ...first, ...fields }, ...rest];
const moveTo = (at, id) => (order) => {
  const rest = order.filter(({ phonemeId }) => phonemeId !== id);
  return [...rest.slice(0, at), order.find(({ phonemeId }) => phonemeId === id), ...rest.slice(at)];
};

describe('the content check', () => {
  it('finds no gap in the real content', () => {
    expect(findGaps(content)).toEqual([]);
  });

  it.each([
    [{ knownGlyph: '' }, 'nothing is written in taml'],
    [{ knownGlyph: 'ஶ' }, 'is not a letter of taml'],
    [{ note: null }, 'neither an exact match nor a note'],
    [{ note: 'Say க. Then puff.' }, 'not one sentence'],
    [{ note: 'As in {example}.' }, 'a slot is not filled'],
    [{ note: 'An aspirated க.' }, 'not plain words'],
    [{ note: `A ${'very '.repeat(30)}long note.` }, 'too long'],
    [{ note: 'Like your ख.' }, 'written for another pair'],
    [{ note: 'Like your ி.' }, 'a sign needs a letter'],
    [{ note: 'Like your ◌ி.' }, 'a sign needs a letter'],
    [{ label: 'ka' }, 'the label "ka" is empty or taken'],
  ])('names the pair and the letter for %j', (fields, gap) => {
    const gaps = findGaps(spoiled('rowOf taml knda kha', set(fields)));
    expect(gaps).toEqual([expect.stringContaining(gap)]);
    expect(gaps[0]).toMatch(/^taml → knda: ಖ \(kha\): /);
  });

  it('reports a row that cannot be built, instead of crashing', () => {
    const unbuildable = () => {
      throw new Error('no nearest letter');
    };
    expect(findGaps(spoiled('rowOf taml knda kha', unbuildable))).toEqual([
      'taml → knda: ಖ (kha): no nearest letter',
    ]);
  });

  it.each([
    ['taml: அ (a) has no look-alikes', 'lettersOf taml', setFirst({ lookAlikes: [] })],
    [
      'taml: அ (a) has a look-alike, taml-kha,',
      'lettersOf taml',
      setFirst({ lookAlikes: ['taml-kha'] }),
    ],
    ['knda: అ (a) is from another script', 'lettersOf knda', setFirst({ glyph: 'అ' })],
    ['knda: ಆ (aa) repeats an earlier glyph', 'lettersOf knda', setFirst({ glyph: 'ಆ' })],
    ['knda: ಅ (a) is out of chart order', 'lettersOf knda', moveTo(3, 'a')],
    ['knda: the knda font lacks \u0CDC', 'scriptOf knda', set({ ownName: '\u0CDC' })],
    [
      'knda: ಮ (ma) is never taught',
      'teachingOrder knda',
      (order) => order.filter(({ glyph }) => glyph !== 'ಮ'),
    ],
    ['knda: ಅ (a) is taught before two consonants', 'teachingOrder knda', moveTo(1, 'a')],
    ['guru: ੱ (addak) is taught before its carrier', 'teachingOrder guru', moveTo(2, 'addak')],
    ['knda: ಾ (sign-aa) is taught before its carrier', 'carriersOf knda sign-aa', () => ['jha']],
    ['deva: 199 words, but 200', 'wordsOf deva', (words) => words.slice(0, 199)],
    ['deva: the first 10 cards unlock 0 words', 'wordsOf deva', () => []],
    ['deva: the first 30 cards unlock', 'wordsOf deva', (words) => words.slice(0, 79)],
    [
      'deva: घ (gha) is in no word',
      'wordsOf deva',
      (words) => words.filter(({ text }) => !text.includes('घ')),
    ],
    ['deva: घर has no English meaning', 'wordsOf deva', setFirst({ text: 'घर', meaning: ' ' })],
    ['deva: "ऩ" in ऩम is not a letter', 'wordsOf deva', setFirst({ text: 'ऩम' })],
    ['is not in NFC', 'wordsOf taml', setFirst({ text: 'கொடி'.normalize('NFD') })],
    [
      'taml: தோச has a transcription but is not in the word list',
      'getTranscriptions taml',
      () => new Map([['தோச', 'दोस']]),
    ],
    [
      'taml: தோசை: "சை" in दोசை is not a letter',
      'getTranscriptions taml',
      () => new Map([['தோசை', 'दोசை']]),
    ],
    [
      'taml: வடை has a transcription that the sound rules already produce',
      'getTranscriptions taml',
      () => new Map([['வடை', 'वडै']]),
    ],
    ['deva → taml: fewer than 2 differences', 'scriptDifferences deva taml', ([line]) => [line]],
    ['deva → taml: டி: nothing is written', 'joinedForms deva taml', setFirst({ knownText: '' })],
    [
      'டி: the label "ninechars" must have 1 to 8',
      'joinedForms deva taml',
      setFirst({ label: 'ninechars' }),
    ],
  ])('reports "%s"', (gap, call, spoil) => {
    expect(findGaps(spoiled(call, spoil))).toContainEqual(expect.stringContaining(gap));
  });
});
