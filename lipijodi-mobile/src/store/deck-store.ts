import type { Answer } from '@/learning/answer';
import { applyReceipt, type Deck, type Receipt, receiptFor, revertReceipt } from '@/learning/deck';
import { BLANK_DECK, type Course, DeckSchema, type StoredDeck } from '@/store/format';
import { deckKey } from '@/store/keys';
import { clearStalePages } from '@/store/leftovers';
import { pagesInUse, sealOldRows } from '@/store/log-pages';
import { hasCourse } from '@/store/profile';
import type { ProfileStore } from '@/store/profile-store';
import { createSavedStore, type Disk, type SavedStore } from '@/store/saved-store';

/** One course's cards and log. */
export interface DeckStore extends SavedStore<StoredDeck> {
  /** Grades and logs in one write. `replacing` takes earlier answers back in that same write. */
  answer: (answers: readonly Answer[], replacing?: Receipt) => Promise<Receipt>;
  /** False if the cards have changed since, in which case nothing is undone. */
  undo: (receipt: Receipt) => Promise<boolean>;
  reset: () => Promise<void>;
  /** Finishes a reset that was cut short. Never rejects, as the next launch tries again. */
  clearLeftovers: () => Promise<void>;
}

export function createDeckStore(
  disk: Disk,
  profile: ProfileStore,
  course: Course,
  now: () => number,
): DeckStore {
  const isListed = (): boolean => hasCourse(profile.getState().value, course.id);
  const saved = createSavedStore(disk, deckKey(course), DeckSchema, BLANK_DECK, isListed);

  // A screen left open on a deleted course must not write its cards back.
  function assertListed(): void {
    if (!isListed()) throw new Error('The course is deleted.');
  }

  async function answer(answers: readonly Answer[], replacing?: Receipt): Promise<Receipt> {
    let receipt: Receipt = [];
    await saved.update(async (latest) => {
      assertListed();
      const sealed = await sealOldRows(disk.storage, course.id, latest);
      const deck = (replacing && revertReceipt(sealed, replacing)) ?? sealed;
      receipt = receiptFor(deck.cards, answers, now());
      return { ...sealed, ...applyReceipt(deck, receipt) };
    });
    return receipt;
  }

  async function undo(receipt: Receipt): Promise<boolean> {
    let reverted: Deck | null = null;
    await saved.update((latest) => {
      reverted = revertReceipt(latest, receipt);
      return reverted ? { ...latest, ...reverted } : latest;
    });
    return reverted !== null;
  }

  async function reset(): Promise<void> {
    await saved.overwrite(() => {
      assertListed();
      return { ...BLANK_DECK, resetAt: now() };
    });
    await clearLeftovers();
  }

  async function clearLeftovers(): Promise<void> {
    // Goes by the stored deck, because another tab may have sealed pages since this one read it.
    const clearing = saved.update(async (latest) => {
      if (latest.resetAt === null) return latest;
      await clearStalePages(disk.storage, course.id, pagesInUse(latest));
      return latest;
    });
    await clearing.catch(() => {});
  }

  return { ...saved, answer, undo, reset, clearLeftovers };
}
