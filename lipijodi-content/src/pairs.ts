import { SCRIPT_IDS, type ScriptId } from './types';

export interface Pair {
  known: ScriptId;
  target: ScriptId;
}

export function allPairs(): Pair[] {
  return SCRIPT_IDS.flatMap((known) =>
    SCRIPT_IDS.filter((target) => target !== known).map((target) => ({ known, target })),
  );
}
