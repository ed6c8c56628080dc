import { describe, expect, it } from 'vitest';

import { noteFor, noteRuleFor, noteRules } from './notes';
import { lettersOf } from './letters';
import { allPairs } from './pairs';

describe('notes', () => {
  it.each([
    ['deva', 'taml', 'ka', 'Also your ग'],
    ['telu', 'taml', 'pa', 'Also your బ'],
    ['deva', 'beng', 'ya', 'said like ज'],
    ['beng', 'deva', 'ya', 'never the j'],
    ['deva', 'guru', 'bha', 'low-pitched प at the start of a word, and ब elsewhere'],
    ['guru', 'deva', 'gha', 'Say ਗ with a puff of air'],
    ['taml', 'knda', 'kha', 'the க of கல் with a puff of air'],
    ['taml', 'guru', 'gha', 'low tone'],
    ['deva', 'knda', 'lla', 'Marathi'],
    ['deva', 'knda', 'sign-e', 'Kannada writes the long one as in ಕೇ'],
    ['knda', 'guru', 'ai', 'In Punjabi'],
    ['gujr', 'guru', 'tippi', 'પંજાબ'],
  ])('tell a %s reader of %s %s: %s', (known, target, id, words) => {
    expect(noteFor({ known, target }, id)).toContain(words);
  });

  it('say nothing where the letters simply match', () => {
    expect(noteFor({ known: 'taml', target: 'knda' }, 'ma')).toBeNull();
  });

  it('have no rule that an earlier one hides', () => {
    const used = allPairs().flatMap((pair) =>
      lettersOf(pair.target).map(({ phonemeId }) => noteRuleFor(pair, phonemeId)),
    );
    expect(noteRules().filter((rule) => !used.includes(rule))).toEqual([]);
  });
});
