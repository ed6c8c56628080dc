import differences from '../data/differences.json';
import { memoize } from './memoize';
import type { ScriptId } from './types';
import { fillSlots, isFor } from './wording';

const MAX_DIFFERENCES = 4;

/** How the target differs from the reader's own script, most useful first. */
export const scriptDifferences = memoize((known: ScriptId, target: ScriptId): readonly string[] =>
  differences
    .filter((difference) => isFor(difference, { known, target }))
    .slice(0, MAX_DIFFERENCES)
    .map(({ line }) => fillSlots(line, { known, target })),
);
