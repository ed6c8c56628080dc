import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Prerendered } from '@/components/ui/prerendered';
import { UiText } from '@/components/ui/ui-text';
import { scriptNames, t } from '@/i18n/translate';
import { isRight, type Question } from '@/learning/quiz-question';
import type { QuizRound } from '@/learning/quiz-round';

interface QuizFeedbackProps {
  round: QuizRound;
  question: Question;
  onNext: () => void;
}

/** As tall before an answer as after it, so the options never move under a thumb. */
export function QuizFeedback({
  round: { pair, chosen, isPreview },
  question,
  onNext,
}: QuizFeedbackProps): ReactNode {
  const { known, target } = scriptNames(pair);
  const script = question.direction === 'toKnown' ? known : target;
  const right = chosen && isRight(question, chosen);

  return (
    <View className="min-h-14 flex-row items-center justify-center gap-4">
      {chosen ? (
        <UiText variant="button" tone={right ? 'success' : 'danger'} className="shrink pl-1">
          {t(right ? 'quiz.right' : 'quiz.wrong')}
        </UiText>
      ) : (
        <UiText variant="barNote" tone="muted" className="shrink text-center">
          {isPreview ? t('quiz.preview') : t('quiz.hint', { script })}
        </UiText>
      )}
      <Prerendered isVisible={right === false} className="grow">
        <Button label={t('app.next')} onPress={onNext} />
      </Prerendered>
    </View>
  );
}
