import { describe, expect, it } from 'vitest';

import { syllablesOf } from './syllables';

const find = (script, text) => syllablesOf(script).find((syllable) => syllable.text === text);

describe('syllablesOf', () => {
  it.each([
    ['deva', 'अ कि कृ डॉ है', 'अि ङा ञी रृ छॉ णौ क़ै कं ं'],
    ['beng', 'ঙা ঙে ৎ', 'ঙু ৎা য়ৌ'],
    ['guru', 'ਕੌ ੜੀ', 'ਙਾ ੜੌ ਕੱ'],
    ['taml', 'ஞா ழை னை கௌ', 'ஙி ழௌ ஃ ஃா'],
    ['telu', 'ఱ కొ', 'ఱా ఝౌ'],
    ['mlym', 'ഞാ ൽ കൗ', 'ൽാ ഴൈ ഢൊ'],
  ])('in %s has %s but not %s', (script, real, unwritten) => {
    expect(real.split(' ').filter((text) => !find(script, text))).toEqual([]);
    expect(unwritten.split(' ').filter((text) => find(script, text))).toEqual([]);
  });

  it.each([
    ['knda', 'ಮಿ', ['first', 'middle', 'last']],
    ['knda', 'ಅ', ['first']],
    ['knda', 'ಳು', ['middle', 'last']],
    ['taml', 'றி', ['middle', 'last']],
    ['mlym', 'റി', ['first', 'middle', 'last']],
    ['mlym', 'ൻ', ['last']],
    ['mlym', 'ഞാ', []],
  ])('lets %s %s stand %j in a string', (script, text, places) => {
    expect(['first', 'middle', 'last'].filter((place) => find(script, text)[place])).toEqual(
      places,
    );
  });

  it('lists the phoneme ids of a syllable', () => {
    expect(find('knda', 'ಚೇ').phonemeIds).toEqual(['ca', 'sign-ee']);
  });
});
