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
  /** 0 when the card is first asked, then 1 and up for each second look. */
  attempt: number;
  isRevealed: boolean;
  onGrade: (grade: Grade) => void;
}

interface FlashcardProps extends AnswerCardProps {
  onReveal: () => void;
}

/** The question is a static view, so the next card appears without waiting for its answer. */
export function Flashcard({ onReveal, ...card }: FlashcardProps): ReactNode {
  const { letter, attempt, isRevealed } = card;
  return (
    <View className="flex-1">
      <Prerendered isVisible={!isRevealed} className="absolute inset-0">
        <CardFront {...letter} isSecondLook={attempt > 0} testID="card-front" />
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
function AnswerCard({ letter, attempt, isRevealed, onGrade }: AnswerCardProps): ReactNode {
  return (
    <FlipCard
      isFlipped={isRevealed}
      front={<CardFront {...letter} isSecondLook={attempt > 0} />}
      // A new key resets the scroll offset.
      back={<CardBack key={`${letter.row.phonemeId}-${attempt}`} {...letter} />}
      onSwipe={onGrade}
    />
  );
}
