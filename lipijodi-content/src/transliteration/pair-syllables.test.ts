import { expect, test } from 'vitest';

import { pairSyllables } from '.';

test.each([
  ['a joined form stays whole', 'deva', 'knda', 'न·म·स्ते', 'ನ·ಮ·ಸ್ತೇ'],
  ['a Tamil dead consonant closes its syllable', 'taml', 'deva', 'வ·ணக்·கம்', 'व·णक्·कम्'],
  ['so do two in a row', 'taml', 'knda', 'வாழ்த்·து', 'ವಾಳ್ತ್·ತು'],
  ['a first one opens the next', 'taml', 'deva', 'ஸ்கூல்', 'स्कूल्'],
  ['க்ஷ stays whole', 'taml', 'deva', 'ரி·க்ஷா', 'रि·क्षा'],
  ['ஸ்ரீ stays whole', 'taml', 'deva', 'ஜெ·ய·ஸ்ரீ', 'जे·य·स्री'],
  ['ஃப is one letter', 'taml', 'knda', 'கா·ஃபி', 'ಕಾ·ಫಿ'],
  ['ஃ alone closes its syllable', 'taml', 'knda', 'எஃ·கு', 'ಎಃ·ಕು'],
  ['a chillu closes its syllable', 'mlym', 'deva', 'സർ·ക്കാർ', 'सर्·क्कार्'],
  ['so does ৎ', 'beng', 'deva', 'উৎ·স·ব', 'उत्·स·ब'],
  ['Malayalam says its final ്', 'mlym', 'deva', 'നാ·ട്', 'ना·ट्'],
  ['a non-joiner keeps letters apart', 'telu', 'deva', 'ఆన్\u200C·లైన్', 'आन्·लैन्'],
  ['addak shows what it adds', 'guru', 'deva', 'ਪੱ·ਕਾ', 'पक्·का'],
  ['addak lands on the letter before', 'telu', 'guru', 'అ·క్క', 'ਅੱ·ਕ'],
  ['so does tippi', 'knda', 'guru', 'ಅ·ಮ್ಮ', 'ਅੰ·ਮ'],
  ['a hanging letter keeps its host', 'taml', 'guru', 'சித்ரா', 'ਚਿਤ੍ਰਾ'],
  ['Bengali ্য keeps its host', 'taml', 'beng', 'திவ்யா', 'তিব্যা'],
  ['a nasal knows the next syllable', 'knda', 'taml', 'ಬೆಂ·ಗ·ಳೂ·ರು', 'பெங்·க·ளூ·ரு'],
  ['অ্যা is one vowel', 'beng', 'deva', 'অ্যা·সি·ড', 'ॲ·सि·ड'],
  ['one sign may need two letters', 'deva', 'taml', 'कृ·पा', 'கிரு·பா'],
  ['other text is a piece of its own', 'deva', 'gujr', 'ब·स· १२, ·आ', 'બ·સ· 12, ·આ'],
  ['a sign stays on its circle', 'deva', 'knda', '◌ि', '◌ಿ'],
])('%s', (_, from, to, source, known) => {
  const pieces = pairSyllables(source.replaceAll('·', ''), from, to);
  expect(pieces.map((piece) => piece.text).join('·')).toBe(source);
  expect(pieces.map((piece) => piece.knownText).join('·')).toBe(known);
});

test('an empty main line has no pieces', () => {
  expect(pairSyllables('', 'deva', 'taml')).toEqual([]);
  expect(pairSyllables('ऽ', 'deva', 'taml')).toEqual([]);
});
