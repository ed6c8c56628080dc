import { coursePrefix, pageFromKey } from '@/store/keys';
import type { Disk } from '@/store/saved-store';

export function clearDeletedCourses(disk: Disk, courseIds: readonly string[]): Promise<void> {
  return clearKeys(disk, (key) => courseIds.some((id) => key.startsWith(coursePrefix(id))));
}

/** Clears the log pages from before a reset. `pagesInUse` is asked on this change's own turn. */
export function clearStalePages(
  disk: Disk,
  courseId: string,
  pagesInUse: () => number,
): Promise<void> {
  return clearKeys(disk, (key) => {
    const page = key.startsWith(coursePrefix(courseId)) ? pageFromKey(key) : null;
    return page !== null && page >= pagesInUse();
  });
}

/** Never rejects: the change itself is stored by now, and the next launch clears again. */
function clearKeys({ storage, inTurn }: Disk, isLeftover: (key: string) => boolean): Promise<void> {
  return inTurn(async () => {
    const leftovers = (await storage.getAllKeys()).filter(isLeftover);
    if (leftovers.length > 0) await storage.multiRemove(leftovers);
  }).catch(() => {});
}
