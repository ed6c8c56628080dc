import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ReturnHome } from '@/components/return-home';
import { useProfile } from '@/hooks/use-profile';
import { STACK_OPTIONS } from '@/lib/navigation';

export default function OnboardingLayout(): ReactNode {
  const hasCourses = useProfile(({ courses }) => courses.length > 0);
  return hasCourses ? <ReturnHome /> : <Stack screenOptions={STACK_OPTIONS} />;
}
