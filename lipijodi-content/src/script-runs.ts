import { DOTTED_CIRCLE } from './glyphs';
import { memoize } from './memoize';
import { blockOf, ZWJ, ZWNJ } from './transliteration/characters';
import { SCRIPT_IDS, type ScriptId, type ScriptRun } from './types';

/** These take the script of their neighbour. Unicode files everyone's dandas under Devanagari. */
const SHARED = [DOTTED_CIRCLE, ZWNJ, ZWJ, '।', '॥'];

const scriptsByCharacter = memoize(
  (): ReadonlyMap<string | undefined, ScriptId> =>
    new Map(SCRIPT_IDS.flatMap((id) => blockOf(id).map((character) => [character, id] as const))),
);

/** Splits mixed English and Indic text by script, so that each run can have its own font. */
export function scriptRuns(text: string): readonly ScriptRun[] {
  const scripts = scriptsByCharacter();
  const characters = [...text];
  const runs: ScriptRun[] = [];
  characters.forEach((character, at) => {
    const run = runs.at(-1);
    const ofSignOnCircle = character === DOTTED_CIRCLE ? scripts.get(characters[at + 1]) : null;
    const ofPrevious = SHARED.includes(character) ? run?.scriptId : null;
    const scriptId = ofSignOnCircle ?? ofPrevious ?? scripts.get(character) ?? null;
    if (run?.scriptId === scriptId) run.text += character;
    else runs.push({ text: character, scriptId });
  });
  return runs;
}
