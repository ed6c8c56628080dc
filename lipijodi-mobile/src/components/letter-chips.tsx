import { clsx } from 'clsx';
import { carriersOf, faceOf, type LetterFace, type PhonemeId } from 'lipijodi-content';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IndicText } from '@/components/indic-text';
import { LetterTile } from '@/components/letter-tile';
import { Tappable } from '@/components/ui/tappable';
import { UiText } from '@/components/ui/ui-text';
import type { ScriptPair } from '@/learning/card';

const KNOWN_FIT = { size: 20, maxWidth: 64, height: 28, align: 'left' } as const;

interface LetterChipProps {
  pair: ScriptPair;
  face: LetterFace;
}

/** A target letter with its counterpart and its sound, in little room. */
export function LetterChip({ pair, face }: LetterChipProps): ReactNode {
  return (
    <View className="min-w-24 flex-row items-center gap-2">
      <LetterTile script={pair.targetScript} side="target" size={48} text={face.text} />
      <View className="shrink">
        <IndicText script={pair.knownScript} tone="known" fit={KNOWN_FIT}>
          {face.knownText}
        </IndicText>
        <UiText variant="barNote" tone="muted">
          {face.label}
        </UiText>
      </View>
    </View>
  );
}

interface LetterChipsProps {
  pair: ScriptPair;
  letters: readonly PhonemeId[];
  /** The consonant to show signs on. A sign that it cannot carry uses its default carrier. */
  carrierId?: PhonemeId;
  onOpen?: (phonemeId: PhonemeId) => void;
  className?: string;
}

export function LetterChips({
  pair,
  letters,
  carrierId,
  onOpen,
  className,
}: LetterChipsProps): ReactNode {
  return (
    <View className={clsx('max-w-full flex-row flex-wrap gap-x-3 gap-y-3', className)}>
      {letters.map((id) => {
        const carrier =
          carrierId && carriersOf(pair.targetScript, id).includes(carrierId)
            ? carrierId
            : undefined;
        const face = faceOf(pair.knownScript, pair.targetScript, id, carrier);
        const chip = <LetterChip key={id} pair={pair} face={face} />;
        if (!onOpen) return chip;
        return (
          <Tappable key={id} className="rounded-xl" onPress={() => onOpen(id)}>
            {chip}
          </Tappable>
        );
      })}
    </View>
  );
}
