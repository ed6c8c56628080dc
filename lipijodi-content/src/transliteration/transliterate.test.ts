import { describe, expect, test } from 'vitest';

import { soundsLike, transliterate } from '.';

describe('text as people type it', () => {
  test.each([
    ['a byte-order mark', 'deva', 'beng', '\uFEFFयोग', 'যোগ'],
    ['a joiner after the word', 'taml', 'mlym', 'பால்\u200C', 'പാൽ'],
    ['a joiner inside a two-part sign', 'taml', 'knda', 'க\u0BC6\u200D\u0BBEடி', 'ಕೊಟಿ'],
    ['a soft hyphen', 'deva', 'beng', 'हिं\u00ADदी', 'হিন্দী'],
    ['a joiner before the nukta', 'deva', 'gujr', 'ज\u200D\u093Cरा', 'ઝરા'],
    ['the nukta after the vowel sign', 'deva', 'gujr', 'जि\u093Cला', 'ઝિલા'],
    ['the nukta after the virama', 'deva', 'gujr', 'ज्\u093Cयादा', 'ઝ્યાદા'],
    ['a nukta that makes no letter', 'gujr', 'deva', 'જ\u0ABCરા', 'जरा'],
    ['tippi before the vowel sign', 'guru', 'deva', 'ਨ\u0A70\u0A42', 'नूं'],
    ['addak before the vowel sign', 'guru', 'deva', 'ਵ\u0A71\u0A3Fਚ', 'विच्च'],
    ['a sign struck twice', 'deva', 'gujr', 'म\u0947\u0947\u0902', 'મેં'],
    ['a vowel with its own sign', 'guru', 'deva', 'ਉ\u0A41ਹ', 'उह'],
    ['a carrier and a sign', 'guru', 'deva', 'ਲੲ\u0A40', 'लई'],
    ['ॲ in two parts', 'deva', 'gujr', 'अ\u0945प', 'ઍપ'],
    ['औ in three parts', 'deva', 'knda', 'अ\u093E\u0948र', 'ಔರ'],
    ['ൈ as two െ', 'mlym', 'knda', 'ക\u0D46\u0D46', 'ಕೈ'],
    ['the older final ു്', 'mlym', 'knda', 'നാടു്', 'ನಾಟ್'],
    ['a joiner after a chillu', 'mlym', 'taml', 'അവൻ\u200D', 'அவன்'],
    ['the joiner of র‍্যা', 'beng', 'deva', 'র\u200D্যালি', 'र्यालि'],
    ['এ্যা for অ্যা', 'beng', 'deva', 'এ্যাসিড', 'ॲसिड'],
  ])('%s', (_, from, to, typed, expected) => {
    expect(transliterate(typed, from, to)).toBe(expected);
  });

  test.each(['ന്റ', 'ൻറ', 'ൻ്റ', 'ന്\u200Dറ', 'ൻ്\u200Dറ'])('%s is one cluster', (cluster) => {
    expect(transliterate(`എ${cluster}െ`, 'mlym', 'taml')).toBe('எந்றெ');
    expect(soundsLike(`എ${cluster}െ`, 'mlym', 'knda')).toBe('ಎಣ್ಟೆ');
  });

  test('ന്റ്റ sounds like ന്റ', () => {
    expect(soundsLike('സെന്റ്റർ', 'mlym', 'knda')).toBe('ಸೆಣ್ಟರ್');
  });
});

describe('letters outside the everyday alphabets', () => {
  test.each([
    ['beng', 'deva', 'গুৱাহাটীৰ', 'गुवाहाटीर'],
    ['knda', 'taml', 'ಪೞ', 'பழ'],
    ['taml', 'deva', 'ஶ்ரீ', 'श्री'],
    ['mlym', 'knda', 'വാൿ', 'ವಾಕ್'],
    ['deva', 'knda', 'पितॄन्', 'ಪಿತೃನ್'],
    ['deva', 'knda', 'कॢप्त', 'ಕ್ಲಿಪ್ತ'],
    ['deva', 'knda', 'सोऽहम्', 'ಸೋಹಮ್'],
    ['telu', 'deva', 'ౘ', 'च'],
    ['gujr', 'mlym', 'ૐ', 'ഓം'],
    ['guru', 'deva', 'ੴ', 'इकओअंकार'],
  ])('%s → %s: %s is %s', (from, to, text, expected) => {
    expect(transliterate(text, from, to)).toBe(expected);
  });
});

test('addak before a vowel doubles nothing', () => {
  expect(transliterate('ਰਵੱਈਆ', 'guru', 'deva')).toBe('रवईआ');
});

test('a repair sees the nearest letter, not the missing one', () => {
  expect(transliterate('मंज़िल', 'deva', 'beng')).toBe('মঞ্জিল');
});

test('each word of a sentence has its own beginning and end', () => {
  expect(transliterate('भय, योग।', 'deva', 'beng')).toBe('ভয়, যোগ।'.normalize());
  expect(soundsLike('घर-घर न', 'deva', 'knda')).toBe('ಘರ್-ಘರ್ ನ');
});

test.each(['👩\u200D👩\u200D👧', 'cafe\u0301', 'ಕ\u0CC6\u0CD5\u200C', '\uD83D', '\uFEFF₹5 ॥', ''])(
  'other text passes through: %j',
  (other) => {
    expect(transliterate(other, 'deva', 'taml')).toBe(other);
    expect(transliterate(`${other} राम ${other}`, 'deva', 'taml')).toBe(`${other} ராம ${other}`);
  },
);

test('a sign without a letter follows the chart', () => {
  expect(transliterate('◌ि', 'deva', 'knda')).toBe('◌ಿ');
});

test('within one script, text is cleaned up and not respelt', () => {
  expect(transliterate('സൌകര്യം കണ്', 'mlym', 'mlym')).toBe('സൗകര്യം കണ്');
  expect(transliterate('সংবাদ সুযোগ এবং', 'beng', 'beng')).toBe('সংবাদ সুযোগ এবং');
});

test('one enormous word comes out whole', () => {
  expect(transliterate('ਪੱਕਾ'.repeat(100_000), 'guru', 'deva')).toBe('पक्का'.repeat(100_000));
  expect(transliterate(`ज${'\u094D\u093C'.repeat(100_000)}`, 'deva', 'gujr')).toBe('ઝ્');
});
