import { useIsFocused } from 'expo-router';
import { createContext, useContext, useSyncExternalStore } from 'react';

import { useStores } from '@/hooks/use-services';
import type { Cards } from '@/learning/card';
import type { Course } from '@/store/format';

/** The main layout provides it, and shows no screen without one. */
export const CourseContext = createContext<Course | null>(null);

export function useCourse(): Course {
  const course = useContext(CourseContext);
  if (!course) throw new Error('This screen needs an active course.');
  return course;
}

const ignoreChanges = () => (): void => {};

/** Live only while the screen is in front, so a grade re-renders nothing that is hidden. */
export function useCards(course: Course): Cards {
  const deck = useStores().deckOf(course);
  const subscribe = useIsFocused() ? deck.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => deck.getState().value.cards);
}
