import { type ReactNode, useState } from 'react';

import { useCourse } from '@/hooks/use-course';
import { useQuiz } from '@/hooks/use-quiz';
import type { Direction } from '@/learning/quiz-question';
import { QuizQuestion } from '@/screens/quiz/quiz-question';
import { QuizResults } from '@/screens/quiz/quiz-results';

export default function QuizScreen(): ReactNode {
  const [roundNumber, setRoundNumber] = useState(1);
  const [direction, setDirection] = useState<Direction>('toKnown');
  return (
    <Round
      key={roundNumber}
      direction={direction}
      onTurnAround={setDirection}
      onAnother={() => setRoundNumber(roundNumber + 1)}
    />
  );
}

interface RoundProps {
  /** Kept by the screen, so that the next round opens the same way round. */
  direction: Direction;
  onTurnAround: (direction: Direction) => void;
  onAnother: () => void;
}

function Round({ direction, onTurnAround, onAnother }: RoundProps): ReactNode {
  const { round, choose, next, turnAround } = useQuiz(useCourse(), direction);
  if (!round.question) return <QuizResults round={round} onAnother={onAnother} />;

  return (
    <QuizQuestion
      round={round}
      question={round.question}
      onChoose={choose}
      onNext={next}
      onTurnAround={(turned) => {
        turnAround(turned);
        onTurnAround(turned);
      }}
    />
  );
}
