import { isSamePair } from '@/learning/card';
import { type Course, type Profile, RANGES, type Settings } from '@/store/format';

export function blankProfile(installId: string): Profile {
  return {
    settings: {
      newPerDay: 10,
      speechRate: 1,
      statsEnabled: true,
      installId,
      onboarded: false,
    },
    courses: [],
    activeCourseId: null,
    deletedCourseIds: [],
    pendingDeletions: [],
  };
}

export function activeCourseOf({ courses, activeCourseId }: Profile): Course | undefined {
  return courses.find(({ id }) => id === activeCourseId) ?? courses[0];
}

export function hasCourse({ courses }: Profile, courseId: string): boolean {
  return courses.some(({ id }) => id === courseId);
}

export function withSettings(profile: Profile, changes: Partial<Settings>): Profile {
  return { ...profile, settings: { ...profile.settings, ...changes } };
}

export function withSettingStepped(
  profile: Profile,
  name: keyof typeof RANGES,
  direction: -1 | 1,
): Profile {
  const { min, max, step } = RANGES[name];
  const stepped = Number((profile.settings[name] + direction * step).toFixed(1));
  return withSettings(profile, { [name]: Math.min(max, Math.max(min, stepped)) });
}

export function withActiveCourse(profile: Profile, courseId: string): Profile {
  return hasCourse(profile, courseId) ? { ...profile, activeCourseId: courseId } : profile;
}

/** Adds the course and makes it active. If its pair exists already, that course becomes active. */
export function withCourse(profile: Profile, course: Course): Profile {
  const twin = profile.courses.find((existing) => isSamePair(existing, course));
  if (twin) return withActiveCourse(profile, twin.id);
  return { ...profile, courses: [...profile.courses, course], activeCourseId: course.id };
}

export function withoutCourse(profile: Profile, courseId: string): Profile {
  const index = profile.courses.findIndex(({ id }) => id === courseId);
  if (index < 0) return profile;
  const courses = profile.courses.filter(({ id }) => id !== courseId);
  const nextId = (courses[index] ?? courses[0])?.id ?? null;
  return {
    ...profile,
    courses,
    activeCourseId: profile.activeCourseId === courseId ? nextId : profile.activeCourseId,
    deletedCourseIds: [...profile.deletedCourseIds, courseId],
  };
}
