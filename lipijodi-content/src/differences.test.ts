import { describe, expect, it } from 'vitest';

import differences from '../data/differences.json';
import { scriptDifferences } from './differences';
import { allPairs } from './pairs';
import { fillSlots } from './wording';

describe('scriptDifferences', () => {
  it.each([
    ['deva', 'taml', 'க is your क, ख, ग and घ'],
    ['taml', 'knda', 'ಕ ka, ಖ kha, ಗ ga, ಘ gha'],
    ['deva', 'gujr', 'without the top line'],
    ['telu', 'deva', 'कमल is “kamal”'],
  ])('opens %s → %s with what matters most', (known, target, words) => {
    expect(scriptDifferences(known, target)[0]).toContain(words);
  });

  it('gives every pair two to four lines', () => {
    for (const { known, target } of allPairs()) {
      expect([2, 3, 4]).toContain(scriptDifferences(known, target).length);
    }
  });

  it('shows every line to some pair', () => {
    const isShown = ({ line }) =>
      allPairs().some((pair) =>
        scriptDifferences(pair.known, pair.target).includes(fillSlots(line, pair)),
      );
    expect(differences.filter((difference) => !isShown(difference))).toEqual([]);
  });
});
