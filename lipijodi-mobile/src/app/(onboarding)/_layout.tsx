import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useProfile } from '@/hooks/use-profile';
import { useStackOptions } from '@/hooks/use-stack-options';

export default function OnboardingLayout(): ReactNode {
  const hasCourses = useProfile(({ courses }) => courses.length > 0);
  const screenOptions = useStackOptions();
  return hasCourses ? <Redirect href="/" /> : <Stack screenOptions={screenOptions} />;
}
