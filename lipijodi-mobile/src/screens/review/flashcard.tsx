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

interface AnswerCardProps {
  letter: ShownLetter;
  isSecondLook: boolean;
  isRevealed: boolean;
  onGrade: (grade: Grade) => void;
}

interface FlashcardProps extends AnswerCardProps {
  onReveal: () => void;
}

/** The question is a static view, so the next card appears without waiting for its answer. */
export function Flashcard({ onReveal, ...card }: FlashcardProps): ReactNode {
  const { letter, isSecondLook, isRevealed } = card;
  return (
    <View className="flex-1">
      <Prerendered isVisible={!isRevealed} className="absolute inset-0">
        <CardFront {...letter} isSecondLook={isSecondLook} testID="card-front" />
        <Tappable
          aria-label={t('review.front', scriptNames(letter.pair))}
          className="absolute inset-0 rounded-card"
          onPress={onReveal}
        />
      </Prerendered>
      <Prerendered isVisible={isRevealed} className="absolute inset-0">
        <AnswerCard {...card} />
      </Prerendered>
    </View>
  );
}

/** A separate component, so that Reanimated loads in the deferred render, after the first card. */
function AnswerCard({ letter, isSecondLook, isRevealed, onGrade }: AnswerCardProps): ReactNode {
  return (
    <FlipCard
      isFlipped={isRevealed}
      front={<CardFront {...letter} isSecondLook={isSecondLook} />}
      back={<CardBack key={letter.row.phonemeId} {...letter} />}
      onSwipe={onGrade}
    />
  );
}
