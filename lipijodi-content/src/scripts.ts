import letters from '../data/letters.json';
import scripts from '../data/scripts.json';
import { memoize } from './memoize';
import type { Script, ScriptId } from './types';

export const scriptOf = memoize((id: ScriptId): Script => ({
  id,
  ...scripts[id],
  sample: letters[id].a,
}));
