import { Fragment, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useCourse } from '@/hooks/use-course';
import { useStores } from '@/hooks/use-services';
import UnreadableCourseScreen from '@/screens/trouble/unreadable-course-screen';

interface CourseGateProps {
  children: ReactNode;
}

/** Shows a screen only once the active course's cards have been read. */
export function CourseGate({ children }: CourseGateProps): ReactNode {
  const course = useCourse();
  const { loaded, fault, resetAt } = useStore(
    useStores().deckOf(course),
    useShallow(({ value, ...status }) => ({ ...status, resetAt: value.resetAt })),
  );

  if (!loaded) return null;
  if (fault) return <UnreadableCourseScreen fault={fault} />;
  // A sitting left in the back stack starts afresh when its course is switched, deleted or reset.
  return <Fragment key={`${course.id} ${resetAt}`}>{children}</Fragment>;
}
