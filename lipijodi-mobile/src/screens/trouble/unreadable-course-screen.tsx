import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ProblemScreen } from '@/components/problem-screen';
import { ResetDialog } from '@/components/reset-dialog';
import { Button } from '@/components/ui/button';
import { useCourse } from '@/hooks/use-course';
import { useStores } from '@/hooks/use-services';
import { pairName, t } from '@/i18n/translate';
import type { Fault } from '@/lib/versioned-json';

interface UnreadableCourseScreenProps {
  fault: Fault;
}

export default function UnreadableCourseScreen({ fault }: UnreadableCourseScreenProps): ReactNode {
  const course = useCourse();
  const { load } = useStores();
  const [isConfirming, setIsConfirming] = useState(false);
  const body = t(`storage.course.${fault}`, { pair: pairName(course) });

  return (
    <ProblemScreen title={t('storage.courseTitle')} body={body}>
      <Button label={t('storage.switchCourse')} onPress={() => router.push('/courses')} />
      <Button variant="outline" label={t('storage.retry')} onPress={load} />
      <Button variant="danger" label={t('settings.reset')} onPress={() => setIsConfirming(true)} />
      {isConfirming && <ResetDialog course={course} onClose={() => setIsConfirming(false)} />}
    </ProblemScreen>
  );
}
