import { describe, expect, it } from 'vitest';

import { joinedForms } from './joined-forms';

const find = (known, target, text) => joinedForms(known, target).find((form) => form.text === text);

describe('joinedForms', () => {
  it.each([
    ['deva', 'taml', 'கு', 'syllable', 'कु', 'ku'],
    ['taml', 'knda', 'ಸ್ತ್ರ', 'conjunct', 'ஸ்த்ர', 'stra'],
    ['knda', 'deva', 'ज्ञ', 'conjunct', 'ಜ್ಞ', 'gya'],
    ['guru', 'knda', 'ಕ್ಕ', 'conjunct', '◌ੱਕ', 'kka'],
    ['guru', 'knda', 'ಪ್ರ', 'conjunct', 'ਪ੍ਰ', 'pra'],
  ])('spells for a %s reader %s %s', (known, target, text, kind, knownText, label) => {
    expect(find(known, target, text)).toMatchObject({ kind, knownText, label });
  });

  it('lists the letters that a form is made of', () => {
    expect(find('deva', 'beng', 'ক্ষ').phonemeIds).toEqual(['ka', 'virama', 'ssa']);
  });
});
