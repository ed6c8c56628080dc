import { scriptOf, type ScriptId } from 'lipijodi-content';
import type { ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';

import { type Tone, TONE_CLASSES } from '@/components/ui/ui-text';
import { useScriptFont } from '@/lib/fonts';
import { centreShiftEm, LINE_HEIGHT_EM, textWidthEm } from '@/lib/glyph-metrics';

/** Spare width that takes no room in the layout: Android clips ink that overhangs the text's box. */
const OVERHANG_EM = 0.3;

const FONT_LOADING_STYLE: TextStyle = { opacity: 0 };

interface Fit {
  /** The font size, unless the text would then be wider than `maxWidth`. */
  size: number;
  maxWidth: number;
  /** The height that it takes in the layout, for a tile lower than its tall line. */
  height?: number;
  align?: 'center' | 'left';
}

interface IndicTextProps {
  script: ScriptId;
  tone: Tone;
  fit?: Fit;
  /** In place of `fit` inside a note, where the text flows with the sentence. */
  inlineStyle?: TextStyle;
  testID?: string;
  children: string;
}

/** Draws all Indic text: in the script's own font, on one line, never clipped. */
export function IndicText({
  script,
  tone,
  fit,
  inlineStyle,
  testID,
  children,
}: IndicTextProps): ReactNode {
  const fontStyle = useScriptFont(script) ?? FONT_LOADING_STYLE;
  const layoutStyle = fit ? getFittedStyle(children, script, fit) : inlineStyle;
  const language = scriptOf(script).ttsLocale;
  return (
    <Text
      testID={testID}
      lang={language}
      accessibilityLanguage={language}
      allowFontScaling={false}
      className={TONE_CLASSES[tone]}
      style={{ ...fontStyle, ...layoutStyle }}
    >
      {children}
    </Text>
  );
}

// Sized from a table, not by measuring, so nothing jumps and every platform agrees.
function getFittedStyle(text: string, script: ScriptId, fit: Fit): TextStyle {
  const widthEm = textWidthEm(text, script);
  const fontSize = Math.min(fit.size, Math.floor(fit.maxWidth / widthEm));
  const lineHeight = Math.ceil(fontSize * LINE_HEIGHT_EM);
  const overhang = OVERHANG_EM * fontSize;
  const align = fit.align ?? 'center';
  return {
    fontSize,
    lineHeight,
    height: lineHeight,
    width: widthEm * fontSize + overhang,
    marginLeft: align === 'center' ? -overhang / 2 : 0,
    marginRight: align === 'center' ? -overhang / 2 : -overhang,
    marginVertical: ((fit.height ?? lineHeight) - lineHeight) / 2,
    transform: [{ translateY: centreShiftEm(script) * fontSize }],
    flexShrink: 0,
    textAlign: align,
  };
}
