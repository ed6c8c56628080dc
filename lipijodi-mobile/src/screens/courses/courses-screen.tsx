import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Header } from '@/components/ui/header';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useCourse } from '@/hooks/use-course';
import { useNow } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import { useStores } from '@/hooks/use-services';
import { pairName, t } from '@/i18n/translate';
import { goHome } from '@/lib/navigation';
import { saveOrWarn } from '@/lib/toasts';
import { CourseCard } from '@/screens/courses/course-card';
import type { Course } from '@/store/format';

export default function CoursesScreen(): ReactNode {
  const { profile } = useStores();
  const courses = useProfile((value) => value.courses);
  const active = useCourse();
  const now = useNow();
  const [toDelete, setToDelete] = useState<Course | null>(null);

  async function open(course: Course): Promise<void> {
    if (await saveOrWarn(profile.activateCourse(course.id))) goHome();
  }

  return (
    <Screen
      title={t('courses.title')}
      header={<Header title={t('courses.title')} />}
      footer={
        <Button
          variant="soft"
          icon={Plus}
          label={t('courses.add')}
          onPress={() => router.push('/add-course')}
        />
      }
    >
      <ScrollBody>
        {courses.map((course) => (
          <CourseCard
            key={course.id}
            course={course}
            now={now}
            isActive={course.id === active.id}
            onOpen={() => open(course)}
            onDelete={() => setToDelete(course)}
          />
        ))}
      </ScrollBody>
      {toDelete && (
        <ConfirmDialog
          title={t('courses.deleteTitle', { pair: pairName(toDelete) })}
          body={t('courses.deleteBody')}
          confirmLabel={t('courses.delete')}
          onConfirm={() => saveOrWarn(profile.deleteCourse(toDelete.id))}
          onClose={() => setToDelete(null)}
        />
      )}
    </Screen>
  );
}
