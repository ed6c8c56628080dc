import { describe, expect, it } from 'vitest';

import { pronounceWord, soundsLike, transliterate, wordsOf } from '.';

describe('pronounceWord', () => {
  it.each([
    ['taml', 'deva', 'தோசை', 'दोसै'],
    ['taml', 'deva', 'சாம்பார்', 'साम्बार्'],
    ['taml', 'deva', 'சாப்பாடு', 'साप्पाडु'],
    ['taml', 'deva', 'சாதம்', 'सादम्'],
    ['taml', 'guru', 'சாம்பார்', 'ਸਾਂਬਾਰ'],
    ['taml', 'knda', 'செவ்வாய்', 'ಸೆವ್ವಾಯ್'],
    ['taml', 'mlym', 'புதன்', 'ബുദൻ'],
    ['mlym', 'deva', 'ഒമ്പത്', 'ओम्बदु'],
    ['beng', 'knda', 'বাংলাদেশ', 'ಬಾಂಗ್ಲಾದೇಶ್'],
    ['beng', 'deva', 'জল', 'जॉल'],
    ['beng', 'knda', 'জল', 'ಜೊಲ್'],
    ['beng', 'taml', 'সাত', 'ஷாத்'],
    ['deva', 'taml', 'गाँव', 'காவ்'],
    ['deva', 'knda', 'कानपुर', 'ಕಾನ್ಪುರ್'],
    ['deva', 'telu', 'बैंक', 'బ్యాంక్'],
    ['deva', 'knda', 'ज्ञान', 'ಗ್ಯಾನ್'],
    ['guru', 'taml', 'ਮੀਂਹ', 'மீஹ்'],
    ['gujr', 'taml', 'ફોન', 'ஃபோந்'],
  ])('%s → %s: %s is %s', (from, to, text, expected) => {
    expect(pronounceWord(text, from, to)).toBe(expected);
  });

  it.each([
    ['taml', 'deva', 'கன்னியாகுமரி'],
    ['mlym', 'deva', 'ബസ്'],
    ['mlym', 'taml', 'മകൻ'],
    ['deva', 'gujr', 'कानपुर'],
  ])('%s → %s: %s equals its transliteration', (from, to, text) => {
    expect(pronounceWord(text, from, to)).toBe(transliterate(text, from, to));
  });

  it.each(['மதுரை', 'constructor', ''])('falls back to the sound rules for %j', (text) => {
    expect(pronounceWord(text, 'taml', 'deva')).toBe(soundsLike(text, 'taml', 'deva'));
  });

  it('keeps an initial ch only in the Tamil words that have one', () => {
    const texts = wordsOf('taml')
      .map(({ text }) => text)
      .filter((text) => pronounceWord(text, 'taml', 'deva').startsWith('च'));
    expect(texts).toEqual(['சட்னி', 'சப்பாத்தி', 'சென்னை']);
  });
});
