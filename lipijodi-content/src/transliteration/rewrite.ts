import type { PhonemeId } from '../types';

/** A word as the chart rows of its letters, signs and marks: कि is `['ka', 'sign-i']`. */
export type Rows = readonly PhonemeId[];

export interface TracedWord {
  rows: Rows;
  /** For each row, where in the written word it came from. This is what pairs the syllables. */
  origins: readonly number[];
}

export interface Edit {
  count: number;
  rows: Rows;
}

/** Looks at one place in a word and says what changes there, if anything. */
export type Step = (rows: Rows, at: number) => Edit | null;

export function become(...rows: Rows): Edit {
  return { count: 1, rows };
}

export const DROP: Edit = { count: 1, rows: [] };

export function hasRun(rows: Rows, at: number, run: Rows): boolean {
  return rows[at] === run[0] && run.every((id, i) => rows[at + i] === id);
}

/** A step that swaps each run of rows for the one beside it. The first that fits wins. */
export function swapRuns(...swaps: readonly (readonly [Rows, Rows])[]): Step {
  return (rows, at) => {
    for (const [run, replacement] of swaps) {
      if (hasRun(rows, at, run)) return { count: run.length, rows: replacement };
    }
    return null;
  };
}

export function applySteps(word: TracedWord, steps: readonly Step[]): TracedWord {
  return steps.reduce(applyStep, word);
}

/** A step sees the word as the last step left it, never its own edits. */
function applyStep(word: TracedWord, step: Step): TracedWord {
  // Most steps leave most words alone, and then nothing is copied.
  let at = 0;
  while (at < word.rows.length && !step(word.rows, at)) at++;
  if (at === word.rows.length) return word;

  const rows = word.rows.slice(0, at);
  const origins = word.origins.slice(0, at);
  while (at < word.rows.length) {
    const edit = step(word.rows, at) ?? become(word.rows[at]!);
    for (const id of edit.rows) {
      rows.push(id);
      origins.push(word.origins[at]!);
    }
    at += edit.count;
  }
  return { rows, origins };
}
