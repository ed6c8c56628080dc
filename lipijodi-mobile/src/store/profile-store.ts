import * as v from 'valibot';

import type { ScriptPair } from '@/learning/card';
import type { Services } from '@/lib/services';
import { type Profile, ProfileSchema, type RANGES, type Settings } from '@/store/format';
import { courseFromKey, PROFILE_KEY } from '@/store/keys';
import { clearDeletedCourses } from '@/store/leftovers';
import {
  blankProfile,
  withActiveCourse,
  withCourse,
  withoutCourse,
  withSettings,
  withSettingStepped,
} from '@/store/profile';
import { createSavedStore, type Disk, type SavedStore } from '@/store/saved-store';

/** The settings and the list of courses. */
export interface ProfileStore extends SavedStore<Profile> {
  /** Onboarding's choices ride along, so that Start is one write. */
  addCourse: (pair: ScriptPair, settings?: Partial<Settings>) => Promise<void>;
  activateCourse: (courseId: string) => Promise<void>;
  deleteCourse: (courseId: string) => Promise<void>;
  changeSettings: (changes: Partial<Settings>) => Promise<void>;
  /** Steps from the stored value, not the one on screen, so that quick taps all count. */
  stepSetting: (name: keyof typeof RANGES, direction: -1 | 1) => Promise<void>;
  /** Replaces an unreadable profile with fresh settings and the courses found in storage. */
  rebuild: () => Promise<void>;
}

export function createProfileStore(disk: Disk, { now, newId }: Services): ProfileStore {
  const blank = blankProfile(newId());
  const saved = createSavedStore(disk, PROFILE_KEY, ProfileSchema, blank);

  // Checked on the way in too: one bad setting would make the whole profile unreadable.
  async function commit(change: (latest: Profile) => Profile): Promise<void> {
    await saved.update((latest) => v.parse(ProfileSchema, change(latest)));
  }

  return {
    ...saved,
    addCourse: (pair, settings) => {
      const course = { ...pair, id: newId(), createdAt: now() };
      const changes = { ...settings, onboarded: true };
      return commit((profile) => withCourse(withSettings(profile, changes), course));
    },
    activateCourse: (courseId) => commit((profile) => withActiveCourse(profile, courseId)),
    deleteCourse: async (courseId) => {
      await commit((profile) => withoutCourse(profile, courseId));
      await clearDeletedCourses(disk, [courseId]);
    },
    changeSettings: (changes) => commit((profile) => withSettings(profile, changes)),
    stepSetting: (name, direction) =>
      commit((profile) => withSettingStepped(profile, name, direction)),
    rebuild: async () => {
      const keys = await disk.storage.getAllKeys();
      const courses = keys.flatMap((key) => courseFromKey(key, now()) ?? []);
      // The learner's choice is lost with the profile, and off is the safe guess.
      const fresh = withSettings(blank, { statsEnabled: false, onboarded: true });
      await saved.overwrite(() => courses.reduce(withCourse, fresh));
    },
  };
}
