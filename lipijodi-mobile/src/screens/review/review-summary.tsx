import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LetterChips } from '@/components/letter-chips';
import { Announcer } from '@/components/ui/announcer';
import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { UiText } from '@/components/ui/ui-text';
import { useAgenda } from '@/hooks/use-agenda';
import { useCourse } from '@/hooks/use-course';
import { useLayout } from '@/hooks/use-layout';
import { useNow } from '@/hooks/use-now';
import { describeNextCard } from '@/i18n/time-wording';
import { t } from '@/i18n/translate';
import { percentCorrect } from '@/learning/score';
import { lettersMissedIn, type Sitting, summarize, wordsUnlockedIn } from '@/learning/sitting';
import { goHome, openLetter } from '@/lib/navigation';
import { UnlockedWords } from '@/screens/review/unlocked-words';

interface ReviewSummaryProps {
  sitting: Sitting;
  undoButton: ReactNode;
}

export function ReviewSummary({ sitting, undoButton }: ReviewSummaryProps): ReactNode {
  const course = useCourse();
  const now = useNow();
  const { nextDueAt } = useAgenda(course, now);
  const { hasLargeText } = useLayout();

  const score = summarize(sitting);
  const percent = percentCorrect(score);
  const words = wordsUnlockedIn(sitting, course.targetScript);
  const missed = lettersMissedIn(sitting);

  return (
    <Screen
      title={t('review.complete')}
      header={<View className="items-end">{undoButton}</View>}
      footer={<Button label={t('app.done')} onPress={goHome} />}
    >
      <ScrollBody>
        <Notice
          icon={Check}
          title={t('review.complete')}
          body={describeNextCard(nextDueAt ?? now, now)}
        />
        <Grid columns={hasLargeText ? 1 : 2}>
          <Figure value={score.answered} name={t('review.reviewed')} />
          <Figure value={t('app.percent', { percent })} name={t('review.correct')} />
        </Grid>
        {missed.length > 0 && (
          <Panel title={t('review.missed')}>
            <LetterChips pair={course} letters={missed} onOpen={openLetter} />
          </Panel>
        )}
        <UnlockedWords pair={course} words={words} />
        <Announcer message={t('review.announceSummary', { ...score, percent })} />
      </ScrollBody>
    </Screen>
  );
}

function Figure({ value, name }: { value: string | number; name: string }): ReactNode {
  return (
    <Panel accessible>
      <View className="items-center">
        <UiText variant="title">{value}</UiText>
        <UiText variant="caption" tone="muted">
          {name}
        </UiText>
      </View>
    </Panel>
  );
}
