import { Redirect, router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useAgenda } from '@/hooks/use-agenda';
import { useCourse } from '@/hooks/use-course';
import { useNow } from '@/hooks/use-now';
import { describeNextCard } from '@/i18n/time-wording';
import { t } from '@/i18n/translate';

export function NothingDue(): ReactNode {
  const now = useNow();
  const { due, fresh, nextDueAt, isPaused } = useAgenda(useCourse(), now);
  // Cards have fallen due while the screen was open.
  if (due.length + fresh.length > 0) return <Redirect href="/review" />;

  const footer = (
    <>
      {isPaused && (
        <Button
          variant="soft"
          label={t('review.resume')}
          onPress={() => router.replace('/settings')}
        />
      )}
      <Button label={t('review.takeQuiz')} onPress={() => router.replace('/quiz')} />
    </>
  );

  return (
    <Screen title={t('review.title')} header={<Header title={t('review.title')} />} footer={footer}>
      <ScrollBody>
        {nextDueAt === null ? (
          <Notice icon={Pause} title={t('review.nothingToReview')} body={t('review.paused')} />
        ) : (
          <Notice icon={Check} title={t('app.caughtUp')} body={describeNextCard(nextDueAt, now)} />
        )}
      </ScrollBody>
    </Screen>
  );
}
