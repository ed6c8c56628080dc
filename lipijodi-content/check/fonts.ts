import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { Blob, Face } from 'harfbuzzjs';

import { scriptOf, scriptRuns, type ScriptId } from '../src';
import { memoize } from '../src/memoize';

const charactersOfFont = memoize((script: ScriptId): ReadonlySet<string> => {
  const { name } = scriptOf(script);
  const file = createRequire(import.meta.url).resolve(
    `@expo-google-fonts/noto-sans-${name.toLowerCase()}/400Regular/NotoSans${name}_400Regular.ttf`,
  );
  const codePoints = new Face(new Blob(readFileSync(file))).collectUnicodes();
  return new Set(Array.from(codePoints, (codePoint) => String.fromCodePoint(codePoint)));
});

/** Each Indic run must be drawable in the font that the app gives it. */
export function* checkFonts(text: string): Iterable<string> {
  for (const run of scriptRuns(text)) {
    if (!run.scriptId) continue;
    for (const character of run.text) {
      if (!charactersOfFont(run.scriptId).has(character)) {
        yield `the ${run.scriptId} font lacks ${character}`;
      }
    }
  }
}
