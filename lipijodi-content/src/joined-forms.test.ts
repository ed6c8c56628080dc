import { describe, expect, it } from 'vitest';

import { joinedForms } from './joined-forms';

const find = (known, target, text) => joinedForms(known, target).find((form) => form.text === text);

describe('joinedForms', () => {
  it.each([
    ['deva', 'taml', 'கு', 'कु', 'ku'],
    ['taml', 'knda', 'ಸ್ತ್ರ', 'ஸ்த்ர', 'stra'],
    ['knda', 'deva', 'ज्ञ', 'ಜ್ಞ', 'gya'],
    ['guru', 'knda', 'ಕ್ಕ', '◌ੱਕ', 'kka'],
    ['guru', 'knda', 'ಪ್ರ', 'ਪ੍ਰ', 'pra'],
    ['deva', 'mlym', 'റ്റ', 'र्र', 'ṯṯa'],
    ['deva', 'beng', 'হ্ম', 'ह्म', 'mha'],
    ['deva', 'gujr', 'હૃ', 'हृ', 'hru'],
  ])('spells for a %s reader %s %s', (known, target, text, knownText, label) => {
    expect(find(known, target, text)).toMatchObject({ knownText, label });
  });

  it('lists the letters that a form is made of', () => {
    expect(find('deva', 'beng', 'ক্ষ').phonemeIds).toEqual(['ka', 'virama', 'ssa']);
  });
});
