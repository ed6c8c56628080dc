import { useCards } from '@/hooks/use-course';
import { useProfile } from '@/hooks/use-profile';
import { type Agenda, planAgenda } from '@/learning/agenda';
import type { Course } from '@/store/format';

export function useAgenda(course: Course, now: number): Agenda {
  const cards = useCards(course);
  const newPerDay = useProfile(({ settings }) => settings.newPerDay);
  return planAgenda(course.targetScript, cards, newPerDay, now);
}
