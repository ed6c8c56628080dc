import { readFileSync } from 'node:fs';

import { scriptOf, type ScriptId } from 'lipijodi-content';

/** A shaped line, in em. Heights are measured up from the baseline. */
export interface ShapedLine {
  advance: number;
  /** The advance, plus any ink that hangs over either end. */
  width: number;
  inkTop: number;
  inkBottom: number;
}

export interface Shaper {
  /** Midway between ascent and descent: the height that lands in the middle of a line box. */
  middle: number;
  shape: (text: string) => ShapedLine;
}

function fontFile(script: ScriptId): string {
  const { name } = scriptOf(script);
  return require.resolve(
    `@expo-google-fonts/noto-sans-${name.toLowerCase()}/400Regular/NotoSans${name}_400Regular.ttf`,
  );
}

/** Lays out text in a script's bundled font with HarfBuzz, as Android and Chromium do. */
export async function loadShaper(script: ScriptId): Promise<Shaper> {
  // The package awaits at its top level, so it cannot be required.
  const harfbuzz = await import('harfbuzzjs');
  const face = new harfbuzz.Face(new harfbuzz.Blob(readFileSync(fontFile(script))));
  const font = new harfbuzz.Font(face);
  const buffer = new harfbuzz.Buffer();
  const { ascender, descender } = font.hExtents();

  function shape(text: string): ShapedLine {
    buffer.reset();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    harfbuzz.shape(font, buffer);

    const inks = buffer.getGlyphInfos().map((glyph) => font.glyphExtents(glyph.codepoint));
    const xs = [0];
    const ys = [];
    let pen = 0;
    for (const [index, position] of buffer.getGlyphPositions().entries()) {
      const ink = inks[index];
      if (ink?.width) {
        const left = pen + position.xOffset + ink.xBearing;
        const top = position.yOffset + ink.yBearing;
        xs.push(left, left + ink.width);
        ys.push(top, top + ink.height);
      }
      pen += position.xAdvance;
    }
    return {
      advance: pen / face.upem,
      width: (Math.max(pen, ...xs) - Math.min(...xs)) / face.upem,
      inkTop: Math.max(...ys) / face.upem,
      inkBottom: Math.min(...ys) / face.upem,
    };
  }

  return { middle: (ascender + descender) / 2 / face.upem, shape };
}
