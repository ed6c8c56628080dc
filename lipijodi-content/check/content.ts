import type * as api from '../src';

/** The checks see the content as the app does, and take it as an argument so tests can spoil it. */
export type Content = typeof api;

export type ScriptCheck = (content: Content, script: api.ScriptId) => Iterable<string>;
export type PairCheck = (
  content: Content,
  known: api.ScriptId,
  target: api.ScriptId,
) => Iterable<string>;

export function named({ glyph, phonemeId }: { glyph: string; phonemeId: string }): string {
  return `${glyph} (${phonemeId})`;
}

/** Says where each gap is. Data that cannot even be read is one more gap, and the rest is checked. */
export function* gapsIn(place: string, check: () => Iterable<string>): Iterable<string> {
  try {
    for (const gap of check()) yield `${place}: ${gap}`;
  } catch (error) {
    yield `${place}: ${error instanceof Error ? error.message : error}`;
  }
}
