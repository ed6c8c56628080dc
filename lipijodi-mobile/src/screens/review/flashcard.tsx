import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ShownLetter } from '@/components/letter-lesson';
import { Prerendered } from '@/components/ui/prerendered';
import { Tappable } from '@/components/ui/tappable';
import { scriptNames, t } from '@/i18n/translate';
import type { Grade } from '@/learning/card';
import { CardBack } from '@/screens/review/card-back';
import { CardFront } from '@/screens/review/card-front';
import { FlipCard } from '@/screens/review/flip-card';

interface FlashcardProps {
  letter: ShownLetter;
  isSecondLook: boolean;
  isRevealed: boolean;
  onReveal: () => void;
  onGrade: (grade: Grade) => void;
}

/** The front is a static view, so the next card appears without waiting for `FlipCard` to render. */
export function Flashcard({
  letter,
  isSecondLook,
  isRevealed,
  onReveal,
  onGrade,
}: FlashcardProps): ReactNode {
  return (
    <View className="flex-1">
      <Prerendered isVisible={!isRevealed} className="flex-1">
        <CardFront {...letter} isSecondLook={isSecondLook} testID="card-front" />
        <Tappable
          aria-label={t('review.front', scriptNames(letter.pair))}
          className="absolute inset-0 rounded-card"
          onPress={onReveal}
        />
      </Prerendered>
      <Prerendered isVisible={isRevealed} className="flex-1">
        <FlipCard
          isFlipped={isRevealed}
          front={<CardFront {...letter} isSecondLook={isSecondLook} />}
          back={<CardBack key={letter.row.phonemeId} {...letter} />}
          onSwipe={onGrade}
        />
      </Prerendered>
    </View>
  );
}
