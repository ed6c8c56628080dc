import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { type TextVariant, useTypeStyle } from '@/components/ui/type-scale';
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

interface UiTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  style?: TextStyle;
}

export function UiText({
  variant = 'body',
  tone = 'ink',
  className,
  style,
  ...rest
}: UiTextProps): ReactNode {
  const typeStyle = useTypeStyle(variant);
  return (
    <Text
      allowFontScaling={false}
      className={clsx(TONE_CLASSES[tone], className)}
      style={style ? { ...typeStyle, ...style } : typeStyle}
      {...rest}
    />
  );
}
