import type { PhonemeId } from 'lipijodi-content';

import type { Card, Grade } from '@/learning/card';
import { isDue } from '@/learning/due';
import { applyGrade } from '@/learning/scheduler';

export const MODES = ['flashcard', 'quiz', 'readAloud'] as const;

interface FlashcardAnswer {
  mode: 'flashcard';
  phonemeId: PhonemeId;
  grade: Grade;
  carrierId?: PhonemeId;
  /** The card's `reps` when the sitting drew it. */
  drawnAtReps: number;
}

interface PracticeAnswer {
  mode: 'quiz' | 'readAloud';
  phonemeId: PhonemeId;
  grade: 'again' | 'good';
}

export type Answer = FlashcardAnswer | PracticeAnswer;

/** The card after an answer in any mode; the same card if the answer is only to be logged. */
export function applyAnswer(card: Card, answer: Answer, now: number): Card {
  switch (answer.mode) {
    case 'flashcard': {
      // Another tab has graded it since, and a second pass must not stretch the interval again.
      if (card.reps > answer.drawnAtReps) return applyOutOfTurn(card, answer.grade, now);
      const graded = applyGrade(card, answer.grade, now);
      return { ...graded, taught: true, lastCarrierId: answer.carrierId };
    }
    case 'quiz':
      return applyOutOfTurn(card, answer.grade, now);
    case 'readAloud':
      return card;
  }
}

/** A miss always counts, but recalling a letter before it is due proves nothing. */
function applyOutOfTurn(card: Card, grade: Grade, now: number): Card {
  return grade === 'again' || isDue(card, now) ? applyGrade(card, grade, now) : card;
}
