import type { ReactNode } from 'react';

import { Announcer } from '@/components/ui/announcer';
import { Grid } from '@/components/ui/grid';
import { RunHeader } from '@/components/ui/header';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { scriptNames, t } from '@/i18n/translate';
import { type Direction, isRight, type Question, type QuizLetter } from '@/learning/quiz-question';
import { type QuizRound, ROUND_LENGTH } from '@/learning/quiz-round';
import { QuizFeedback } from '@/screens/quiz/quiz-feedback';
import { QuizOption, type Verdict } from '@/screens/quiz/quiz-option';
import { QuizPrompt } from '@/screens/quiz/quiz-prompt';
import { useKeys } from '@/web/keys';

interface QuizQuestionProps {
  round: QuizRound;
  question: Question;
  onChoose: (optionIndex: number) => void;
  onNext: () => void;
  onTurnAround: (direction: Direction) => void;
}

export function QuizQuestion({
  round,
  question,
  onChoose,
  onNext,
  onTurnAround,
}: QuizQuestionProps): ReactNode {
  useKeys({
    1: () => onChoose(0),
    2: () => onChoose(1),
    3: () => onChoose(2),
    4: () => onChoose(3),
    ' ': onNext,
    enter: onNext,
  });

  const { pair, results, chosen } = round;
  const { known, target } = scriptNames(pair);
  const directions = [
    { value: 'toKnown', label: t('app.pair', { from: target, to: known }) },
    { value: 'toTarget', label: t('app.pair', { from: known, to: target }) },
  ] as const;

  function verdictOn(option: QuizLetter): Verdict | null {
    if (!chosen) return null;
    if (isRight(question, option)) return 'right';
    return option === chosen ? 'wrong' : null;
  }

  return (
    <Screen
      title={t('quiz.title')}
      header={<RunHeader label={t('quiz.title')} done={results.length} total={ROUND_LENGTH} />}
      footer={<QuizFeedback round={round} question={question} onNext={onNext} />}
    >
      <ScrollBody>
        <Segments
          label={t('quiz.direction')}
          options={directions}
          value={question.direction}
          onChange={onTurnAround}
        />
        <QuizPrompt
          pair={pair}
          question={question}
          mistake={chosen && !isRight(question, chosen) ? chosen : null}
        />
        <Grid columns={2} gap={10}>
          {question.options.map((option, index) => (
            <QuizOption
              key={index}
              pair={pair}
              direction={question.direction}
              face={option.face}
              index={index}
              verdict={verdictOn(option)}
              onChoose={onChoose}
            />
          ))}
        </Grid>
        <Announcer message={announcement(round, question)} />
      </ScrollBody>
    </Screen>
  );
}

function announcement({ chosen, results }: QuizRound, question: Question): string {
  if (!chosen)
    return t('quiz.announceQuestion', { number: results.length + 1, total: ROUND_LENGTH });
  if (isRight(question, chosen)) return t('quiz.announceRight', chosen.face);
  return t('quiz.announceWrong', { answer: question.answer.face.label, chosen: chosen.face.label });
}
