import { encode, type KeyValueStorage } from '@/lib/versioned-json';
import type { StoredDeck } from '@/store/format';
import { pageKey } from '@/store/keys';

export const PAGE_ROWS = 200;
/** More than any script has letters, so all of a sitting's grades stay within reach of undo. */
const RECENT_ROWS = 100;

function isFull({ log }: StoredDeck): boolean {
  return log.length >= PAGE_ROWS + RECENT_ROWS;
}

/**
 * Moves a page of old rows to a key of its own, so that a grade costs the same for ever.
 * The page counts only once the returned deck is stored; until then the rows are in both places.
 */
export async function sealOldRows(
  storage: KeyValueStorage,
  courseId: string,
  deck: StoredDeck,
): Promise<StoredDeck> {
  if (!isFull(deck)) return deck;
  const rows = deck.log.slice(0, PAGE_ROWS);
  await storage.setItem(pageKey(courseId, deck.sealedPages), encode({ rows }));
  return { ...deck, log: deck.log.slice(PAGE_ROWS), sealedPages: deck.sealedPages + 1 };
}

/** Includes the page that another tab may be sealing at this moment. */
export function pagesInUse(deck: StoredDeck): number {
  return deck.sealedPages + (isFull(deck) ? 1 : 0);
}
