import { Redirect, Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { CourseContext } from '@/hooks/use-course';
import { useProfile } from '@/hooks/use-profile';
import { STACK_OPTIONS } from '@/lib/navigation';
import { CourseGate } from '@/screens/trouble/course-gate';
import { activeCourseOf } from '@/store/profile';

// Home sits under a screen opened from a link, so Android's back button leads there.
export const unstable_settings = { anchor: 'index' };

/** These stay open when the active course cannot be read, as they are the way out. */
const UNGATED_ROUTES = ['courses', 'add-course', 'settings'];

function gate({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return UNGATED_ROUTES.includes(route.name) ? children : <CourseGate>{children}</CourseGate>;
}

export default function MainLayout(): ReactNode {
  const course = useProfile(useShallow(activeCourseOf));
  if (!course) return <Redirect href="/welcome" />;

  return (
    <CourseContext value={course}>
      <Stack screenOptions={STACK_OPTIONS} screenLayout={gate}>
        <Stack.Screen name="index" />
        {/* A swipe to the right grades the card, so it must not also mean Back. */}
        <Stack.Screen name="review" options={{ gestureEnabled: false }} />
      </Stack>
    </CourseContext>
  );
}
