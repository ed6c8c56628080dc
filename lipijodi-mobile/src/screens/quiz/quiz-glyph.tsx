import type { LetterFace } from 'lipijodi-content';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IndicText } from '@/components/indic-text';
import type { Side } from '@/components/letter-tile';
import type { TextVariant } from '@/components/ui/type-scale';
import { UiText } from '@/components/ui/ui-text';
import type { ScriptPair } from '@/learning/card';

interface QuizGlyphProps {
  pair: ScriptPair;
  side: Side;
  face: LetterFace;
  size: number;
  maxWidth: number;
  labelVariant: TextVariant;
}

/** A known letter always carries its sound, because one letter can stand for several. */
export function QuizGlyph({
  pair,
  side,
  face,
  size,
  maxWidth,
  labelVariant,
}: QuizGlyphProps): ReactNode {
  const isKnown = side === 'known';
  return (
    // Its parent names it: a screen reader that read a target letter would say the answer.
    <View aria-hidden className="items-center">
      <IndicText
        script={isKnown ? pair.knownScript : pair.targetScript}
        tone={side}
        fit={{ size, maxWidth, height: size * 1.3 }}
      >
        {isKnown ? face.knownText : face.text}
      </IndicText>
      {isKnown && (
        <UiText variant={labelVariant} tone="muted">
          {face.label}
        </UiText>
      )}
    </View>
  );
}
