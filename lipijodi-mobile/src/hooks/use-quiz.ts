import { useEffect, useEffectEvent } from 'react';

import { useFlow } from '@/hooks/use-flow';
import { useServices, useStores } from '@/hooks/use-services';
import { useUsageReport } from '@/hooks/use-usage-report';
import { type Direction, isRight } from '@/learning/quiz-question';
import {
  chooseOption,
  nextQuestion,
  type QuizRound,
  scoreRound,
  startRound,
} from '@/learning/quiz-round';
import type { Course } from '@/store/format';

const RIGHT_ANSWER_PAUSE_MS = 700;

export interface Quiz {
  round: QuizRound;
  choose: (optionIndex: number) => void;
  next: () => void;
  turnAround: (direction: Direction) => void;
}

export function useQuiz(course: Course, firstDirection: Direction): Quiz {
  const { random, pulse } = useServices();
  const deck = useStores().deckOf(course);
  const [round, run] = useFlow(() =>
    startRound(course, deck.getState().value.cards, firstDirection, random),
  );

  const isOver = round.question === null;
  useUsageReport({ name: 'quiz_finished', pair: course, counts: scoreRound(round) }, isOver);

  async function saveChoice(current: QuizRound, optionIndex: number): Promise<QuizRound> {
    const { question } = current;
    const option = question?.options[optionIndex];
    if (!question || !option || current.chosen) return current;
    const right = isRight(question, option);
    const { phonemeId } = question.answer;
    await deck.answer([{ mode: 'quiz', phonemeId, grade: right ? 'good' : 'again' }]);
    pulse(right);
    return chooseOption(current, option);
  }

  function next(): void {
    run((current) =>
      current.question && current.chosen
        ? nextQuestion(current, current.question.direction, random)
        : current,
    );
  }

  const moveOn = useEffectEvent(next);
  const wasRight = round.question && round.chosen && isRight(round.question, round.chosen);
  useEffect(() => {
    if (!wasRight) return;
    const timer = setTimeout(moveOn, RIGHT_ANSWER_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wasRight]);

  return {
    round,
    choose: (optionIndex) => run((current) => saveChoice(current, optionIndex)),
    next,
    turnAround: (direction) => run((current) => nextQuestion(current, direction, random)),
  };
}
