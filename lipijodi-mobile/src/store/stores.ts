import type { Services } from '@/lib/services';
import { createDeckStore, type DeckStore } from '@/store/deck-store';
import type { Course } from '@/store/format';
import { clearDeletedCourses } from '@/store/leftovers';
import { createOutbox, type Outbox } from '@/store/outbox';
import { createProfileStore, type ProfileStore } from '@/store/profile-store';
import { takeTurns } from '@/store/turns';
import { createVoiceStore, type VoiceStore } from '@/store/voice-store';

export interface Stores {
  profile: ProfileStore;
  deckOf: (course: Course) => DeckStore;
  outbox: Outbox;
  voices: VoiceStore;
  /** Reads storage into the stores. An unreadable value shows as its store's `fault`. */
  load: () => Promise<void>;
  /** Finishes deletions and resets that were cut short. Call it after `load`. */
  clearLeftovers: () => Promise<void>;
}

export function createStores(services: Services): Stores {
  const disk = { storage: services.storage, inTurn: takeTurns() };
  const profile = createProfileStore(disk, services);
  const outbox = createOutbox(disk, profile, services);
  const decks = new Map<string, DeckStore>();

  function deckOf(course: Course): DeckStore {
    const deck = decks.get(course.id) ?? createDeckStore(disk, profile, course, services.now);
    decks.set(course.id, deck);
    return deck;
  }

  // A course can also arrive later: added here, added in another tab, or found by a rebuild.
  profile.subscribe(({ value }, previous) => {
    if (!previous.loaded) return;
    for (const course of value.courses) if (!decks.has(course.id)) void deckOf(course).load();
  });

  async function load(): Promise<void> {
    const { value } = await profile.load();
    await Promise.all(value.courses.map((course) => deckOf(course).load()));
  }

  async function clearLeftovers(): Promise<void> {
    const { courses, deletedCourseIds } = profile.getState().value;
    await Promise.all([
      clearDeletedCourses(disk, deletedCourseIds),
      ...courses.map((course) => deckOf(course).clearLeftovers()),
    ]);
  }

  return {
    profile,
    deckOf,
    outbox,
    voices: createVoiceStore(services.speech),
    load,
    clearLeftovers,
  };
}
