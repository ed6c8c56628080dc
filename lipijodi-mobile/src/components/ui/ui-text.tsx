import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/lib/palette';

export const TONE_CLASSES = {
  ink: 'text-ink',
  muted: 'text-muted',
  primary: 'text-primary',
  accent: 'text-accent',
  target: 'text-target',
  known: 'text-known',
  success: 'text-success',
  danger: 'text-danger',
  onPrimary: 'text-on-primary',
  onAccent: 'text-on-accent',
  onMastered: 'text-on-mastered',
} satisfies Partial<Record<ColorToken, string>>;

/** The palette's colours that text and icons may take. */
export type Tone = keyof typeof TONE_CLASSES;

const VARIANT_CLASSES = {
  figure: 'text-[52px] font-bold leading-[60px] tracking-tight',
  title: 'text-[1.75rem] font-bold leading-9 tracking-tight',
  heading: 'text-xl font-bold',
  button: 'text-[1.0625rem] font-semibold leading-6',
  strong: 'text-base font-semibold',
  body: 'text-base',
  label: 'text-sm font-semibold',
  caption: 'text-sm',
  small: 'text-xs',
  cell: 'text-[12px] leading-[16px]',
  // Tall lines, for the marks above and below Indic letters.
  note: 'text-base leading-7',
  smallNote: 'text-sm leading-6',
};

/** These sit in boxes of a fixed size, or are huge already, so they grow only a little. */
const MAX_SCALES: Partial<Record<TextVariant, number>> = { figure: 1.2, cell: 1.2 };
const MAX_SCALE = 2;

export type TextVariant = keyof typeof VARIANT_CLASSES;

interface UiTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function UiText({
  variant = 'body',
  tone = 'ink',
  className,
  ...rest
}: UiTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALES[variant] ?? MAX_SCALE}
      className={clsx(VARIANT_CLASSES[variant], TONE_CLASSES[tone], className)}
      {...rest}
    />
  );
}
