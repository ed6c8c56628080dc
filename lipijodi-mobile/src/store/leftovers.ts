import type { KeyValueStorage } from '@/lib/versioned-json';
import { coursePrefix, pageFromKey } from '@/store/keys';
import type { Disk } from '@/store/saved-store';

/** Never rejects: the deletion itself is stored by now, and the next launch clears again. */
export async function clearDeletedCourses(disk: Disk, courseIds: readonly string[]): Promise<void> {
  if (courseIds.length === 0) return;
  const isDeleted = (key: string): boolean =>
    courseIds.some((id) => key.startsWith(coursePrefix(id)));
  await disk.inTurn(() => clearKeys(disk.storage, isDeleted)).catch(() => {});
}

/** Clears the log pages from before a reset. */
export function clearStalePages(
  storage: KeyValueStorage,
  courseId: string,
  pagesInUse: number,
): Promise<void> {
  return clearKeys(storage, (key) => {
    const page = key.startsWith(coursePrefix(courseId)) ? pageFromKey(key) : null;
    return page !== null && page >= pagesInUse;
  });
}

async function clearKeys(
  storage: KeyValueStorage,
  isLeftover: (key: string) => boolean,
): Promise<void> {
  const leftovers = (await storage.getAllKeys()).filter(isLeftover);
  if (leftovers.length > 0) await storage.multiRemove(leftovers);
}
