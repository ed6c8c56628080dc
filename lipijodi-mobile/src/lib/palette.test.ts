import { describe, expect, test } from 'vitest';

import { PALETTE } from '@/lib/palette';

/** Each fill, with the colours that text takes on it. */
const TEXT = {
  background: ['ink', 'muted', 'target', 'known', 'success', 'danger'],
  card: ['ink', 'muted', 'target', 'known', 'success', 'danger'],
  primary: ['onPrimary'],
  onPrimary: ['primary'],
  accent: ['onAccent'],
  targetFill: ['target', 'ink', 'muted'],
  knownFill: ['known', 'ink', 'muted', 'target'],
  successFill: ['success', 'muted', 'target', 'known'],
  dangerFill: ['danger', 'muted', 'target', 'known'],
  notStarted: ['muted'],
  learning: ['ink'],
  young: ['ink'],
  mastered: ['onMastered'],
};

/** Icons that take a colour which no text on their fill does. */
const ICONS = { primary: ['accent'] };

/** Relative luminance, as WCAG 2 defines it. */
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((byte) => {
    const channel = parseInt(byte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const pairsOf = (table, least) =>
  Object.entries(table).flatMap(([fill, tones]) => tones.map((tone) => [tone, fill, least]));

test('the measure gives the known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTE))('%s', (_, colors) => {
  test.each([...pairsOf(TEXT, 4.5), ...pairsOf(ICONS, 3)])(
    '%s on %s reaches %d to 1',
    (tone, fill, least) => {
      expect(contrast(colors[tone], colors[fill])).toBeGreaterThanOrEqual(least);
    },
  );
});
