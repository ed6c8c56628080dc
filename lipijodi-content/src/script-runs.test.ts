import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { scriptRuns } from './script-runs';

const marked = (text) =>
  scriptRuns(text)
    .map((run) => (run.scriptId ? `<${run.scriptId} ${run.text}>` : run.text))
    .join('');

describe('scriptRuns', () => {
  it.each([
    ['Say க, not ಖ.', 'Say <taml க>, not <knda ಖ>.'],
    ['as ◌ೇ', 'as <knda ◌ೇ>'],
    ['क◌ੰ', '<deva क><guru ◌ੰ>'],
    ['ఆన్\u200Cలైన్', '<telu ఆన్\u200Cలైన్>'],
    ['আমি।', '<beng আমি।>'],
    ['◌ 👩\u200D🏫', '◌ 👩\u200D🏫'],
  ])('splits %s', (text, runs) => {
    expect(marked(text)).toBe(runs);
  });

  it('loses nothing, and starts a run only where the script changes', () => {
    const unit = fc.constantFrom(...'a ◌\u200D।किকਕકகిಕൽକ😀');
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const runs = scriptRuns(text);
        expect(runs.map((run) => run.text).join('')).toBe(text);
        expect(runs.filter((run, at) => run.scriptId === runs[at - 1]?.scriptId)).toEqual([]);
      }),
    );
  });
});
