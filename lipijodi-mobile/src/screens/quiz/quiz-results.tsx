import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { LetterChips } from '@/components/letter-chips';
import { Announcer } from '@/components/ui/announcer';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { t } from '@/i18n/translate';
import { missedLetters, type QuizRound, scoreRound } from '@/learning/quiz-round';
import { goHome, openLetter } from '@/lib/navigation';

interface QuizResultsProps {
  round: QuizRound;
  onAnother: () => void;
}

export function QuizResults({ round, onAnother }: QuizResultsProps): ReactNode {
  const score = scoreRound(round);
  const missed = missedLetters(round);
  const isPerfect = missed.length === 0;
  const footer = (
    <>
      <Button variant="soft" label={t('quiz.again')} onPress={onAnother} />
      <Button label={t('app.done')} onPress={goHome} />
    </>
  );

  return (
    <Screen title={t('quiz.complete')} footer={footer}>
      <ScrollBody>
        <Notice
          icon={isPerfect ? Trophy : Check}
          title={t('app.score', score)}
          body={t(isPerfect ? 'quiz.perfect' : 'quiz.complete')}
        />
        {!isPerfect && (
          <Panel title={t('quiz.missed')}>
            <LetterChips pair={round.pair} letters={missed} onOpen={openLetter} />
          </Panel>
        )}
        <Announcer message={t('quiz.announceResults', score)} />
      </ScrollBody>
    </Screen>
  );
}
