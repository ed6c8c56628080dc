import * as v from 'valibot';

import type { ScriptPair } from '@/learning/card';
import type { Services } from '@/lib/services';
import { decode, encode } from '@/lib/versioned-json';
import {
  BLANK_DECK,
  type Course,
  CourseSchema,
  EMPTY_OUTBOX,
  OutboxSchema,
  type Profile,
  ProfileSchema,
  type RANGES,
  type Settings,
} from '@/store/format';
import { courseFromKey, deckKey, OUTBOX_KEY, PROFILE_KEY } from '@/store/keys';
import { clearDeletedCourses } from '@/store/leftovers';
import {
  blankProfile,
  hasCourse,
  withActiveCourse,
  withCourse,
  withoutCourse,
  withSettings,
  withSettingStepped,
} from '@/store/profile';
import { createSavedStore, type Disk, type SavedStore } from '@/store/saved-store';
import { createStorageEntry } from '@/store/storage-entry';

/** The settings and the list of courses. */
export interface ProfileStore extends SavedStore<Profile> {
  /** `settings` holds onboarding's choices, which commit in the same write as the course. */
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
  const saved = createSavedStore(disk, PROFILE_KEY, ProfileSchema, blank, hasStoredDecks);

  async function findStoredCourses(): Promise<Course[]> {
    const keys = await disk.storage.getAllKeys();
    return keys.flatMap((key) => courseFromKey(key, now()) ?? []);
  }

  async function hasStoredDecks(): Promise<boolean> {
    return (await findStoredCourses()).length > 0;
  }

  async function writeValue(key: string, value: object): Promise<void> {
    await createStorageEntry(disk.storage, key).writeText(encode(value));
  }

  async function commit(change: (latest: Profile) => Profile): Promise<void> {
    await saved.update(async (latest) => {
      // Checked on the way in too: one bad setting would make the whole profile unreadable.
      const next = v.parse(ProfileSchema, change(latest));
      // Events that turning statistics off failed to clear must not come back to life.
      const turnsStatsOn = next.settings.statsEnabled && !latest.settings.statsEnabled;
      if (turnsStatsOn) await writeValue(OUTBOX_KEY, EMPTY_OUTBOX);
      // A deck is stored before its course is listed, so a missing deck always means data loss.
      const addedCourse = next.courses.find(({ id }) => !hasCourse(latest, id));
      if (addedCourse) await writeValue(deckKey(addedCourse), BLANK_DECK);
      return next;
    });
  }

  async function addCourse(pair: ScriptPair, settings?: Partial<Settings>): Promise<void> {
    const course = v.parse(CourseSchema, { ...pair, id: newId(), createdAt: now() });
    const changes = { ...settings, onboarded: true };
    // A deck without a profile means data loss, so store `blank` first. The copy forces the write.
    await saved.update((latest) => (latest === blank ? { ...blank } : latest));
    await commit((profile) => withCourse(withSettings(profile, changes), course));
  }

  /** The queue has a copy of the id, without which what was sent could not be deleted. */
  async function recoverInstallId(): Promise<string> {
    const text = await disk.storage.getItem(OUTBOX_KEY).catch(() => null);
    const queue = decode(text ?? '', OutboxSchema);
    return ('value' in queue && queue.value.installId) || newId();
  }

  async function rebuild(): Promise<void> {
    // It may have been a read that failed, and not the profile.
    if (!(await saved.load()).fault) return;
    const courses = await findStoredCourses();
    const installId = await recoverInstallId();
    // The learner's choice is lost with the profile, and off is the safe guess.
    const fresh = withSettings(blank, { installId, statsEnabled: false, onboarded: true });
    // Every course is listed, even a half-deleted twin: only the learner knows which to keep.
    await saved.overwrite(() => ({ ...fresh, courses, activeCourseId: courses[0]?.id ?? null }));
  }

  return {
    ...saved,
    addCourse,
    activateCourse: (courseId) => commit((profile) => withActiveCourse(profile, courseId)),
    deleteCourse: async (courseId) => {
      await commit((profile) => withoutCourse(profile, courseId));
      await clearDeletedCourses(disk, [courseId]);
    },
    changeSettings: (changes) => commit((profile) => withSettings(profile, changes)),
    stepSetting: (name, direction) =>
      commit((profile) => withSettingStepped(profile, name, direction)),
    rebuild,
  };
}
