import { StyleSheet, type TextStyle } from 'react-native';

import { useLayout } from '@/hooks/use-layout';

interface TypeStep {
  size: number;
  line: number;
  weight: TextStyle['fontWeight'];
  /** Reading text doubles with the phone's text size. Titles, bars and cells grow less. */
  maxScale: number;
}

const TYPE_SCALE = {
  figure: { size: 52, line: 60, weight: '700', maxScale: 1.1 },
  title: { size: 28, line: 36, weight: '700', maxScale: 1.4 },
  heading: { size: 20, line: 28, weight: '700', maxScale: 1.6 },
  button: { size: 17, line: 22, weight: '600', maxScale: 1.7 },
  strong: { size: 16, line: 22, weight: '600', maxScale: 2 },
  body: { size: 16, line: 22, weight: '400', maxScale: 2 },
  /** Has a tall line, for the marks above and below Indic letters. */
  note: { size: 16, line: 28, weight: '400', maxScale: 2 },
  /** Indic letters in a note, which need more size than Latin ones to be told apart. */
  noteLetter: { size: 18, line: 28, weight: '400', maxScale: 2 },
  label: { size: 14, line: 20, weight: '600', maxScale: 2 },
  caption: { size: 14, line: 20, weight: '400', maxScale: 2 },
  small: { size: 12, line: 16, weight: '400', maxScale: 2 },
  barTitle: { size: 20, line: 28, weight: '700', maxScale: 1.2 },
  barLabel: { size: 14, line: 17, weight: '600', maxScale: 1.3 },
  barNote: { size: 14, line: 20, weight: '400', maxScale: 1.3 },
  cell: { size: 12, line: 16, weight: '500', maxScale: 1.3 },
} satisfies Record<string, TypeStep>;

export type TextVariant = keyof typeof TYPE_SCALE;

const sheetsByScale = new Map<number, Record<string, TextStyle>>();

function createSheet(textScale: number): Record<string, TextStyle> {
  const styles = Object.entries(TYPE_SCALE).map(([variant, { size, line, weight, maxScale }]) => {
    const scale = Math.min(textScale, maxScale);
    return [variant, { fontSize: size * scale, lineHeight: line * scale, fontWeight: weight }];
  });
  return StyleSheet.create(Object.fromEntries(styles));
}

/** Already scaled, because Android would scale the line by a different amount from its letters. */
export function useTypeStyle(variant: TextVariant): TextStyle | undefined {
  return useLayout(({ textScale }) => {
    if (!sheetsByScale.has(textScale)) sheetsByScale.set(textScale, createSheet(textScale));
    return sheetsByScale.get(textScale)?.[variant];
  });
}
