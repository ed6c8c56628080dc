import { useLocalSearchParams } from 'expo-router';
import { faceOf, type LetterFace, rowOf } from 'lipijodi-content';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { Announcer } from '@/components/ui/announcer';
import { Button } from '@/components/ui/button';
import { RunHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { FixedBody, Screen } from '@/components/ui/screen';
import { useCourse } from '@/hooks/use-course';
import { useReview } from '@/hooks/use-review';
import { t } from '@/i18n/translate';
import type { Sitting } from '@/learning/sitting';
import { CardBack } from '@/screens/review/card-back';
import { CardFront } from '@/screens/review/card-front';
import { GradeButtons } from '@/screens/review/grade-buttons';
import { MeetCard } from '@/screens/review/meet-card';
import { NothingDue } from '@/screens/review/nothing-due';
import { ReviewSummary } from '@/screens/review/review-summary';
import { TurnedCard } from '@/screens/review/turned-card';
import { useKeys } from '@/web/keys';

export default function ReviewScreen(): ReactNode {
  const course = useCourse();
  const { early } = useLocalSearchParams();
  const { sitting, proceed, grade, undo } = useReview(course, early !== undefined);
  useKeys({
    ' ': proceed,
    1: () => grade('again'),
    2: () => grade('hard'),
    3: () => grade('good'),
    4: () => grade('easy'),
    z: undo,
  });

  const { steps, revealed, grades, cardCount } = sitting;
  const [step] = steps;
  const undoButton = (
    <IconButton
      icon={Undo2}
      label={t('review.undo')}
      disabled={grades.length === 0}
      repeatable
      onPress={undo}
    />
  );
  if (cardCount === 0) return <NothingDue />;
  if (!step) return <ReviewSummary sitting={sitting} undoButton={undoButton} />;

  const row = rowOf(course.knownScript, course.targetScript, step.phonemeId);
  const face = faceOf(course.knownScript, course.targetScript, step.phonemeId, step.carrierId);
  const letter = { pair: course, row, face };
  const front = (
    <CardFront {...letter} isSecondLook={step.kind === 'secondLook'} onTurn={proceed} />
  );

  return (
    <Screen
      title={t('review.title')}
      header={
        <RunHeader label={t('review.title')} done={grades.length} total={cardCount}>
          {undoButton}
        </RunHeader>
      }
      footer={
        revealed ? (
          <GradeButtons step={step} onGrade={grade} />
        ) : (
          <Button
            label={t(step.kind === 'meet' ? 'review.continue' : 'review.showAnswer')}
            onPress={proceed}
          />
        )
      }
    >
      <FixedBody>
        {step.kind === 'meet' && <MeetCard key={step.phonemeId} {...letter} step={step} />}
        {step.kind !== 'meet' && !revealed && front}
        {revealed && (
          <TurnedCard front={front} onSwipe={grade}>
            <CardBack {...letter} />
          </TurnedCard>
        )}
        <Announcer message={announcement(sitting, face)} />
      </FixedBody>
    </Screen>
  );
}

function announcement({ steps, revealed, grades, cardCount }: Sitting, face: LetterFace): string {
  if (revealed) return t('review.announceAnswer', face);
  if (steps[0]?.kind === 'meet') return t('review.announceMeet', face);
  if (steps[0]?.kind === 'secondLook') return t('review.secondLook');
  return t('review.announceCard', { number: grades.length + 1, total: cardCount });
}
