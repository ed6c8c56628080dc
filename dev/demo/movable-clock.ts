import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/lib/versioned-json';

export type MovableClock = StoreApi<{ aheadMs: number }>;

/** How far the demo runs ahead of real time. It is stored, so a reload does not go back in time. */
export function createMovableClock(storage: KeyValueStorage): MovableClock {
  return createStore(
    persist(() => ({ aheadMs: 0 }), {
      name: 'clock',
      storage: createJSONStorage(() => ({
        ...storage,
        removeItem: (key) => storage.multiRemove([key]),
      })),
    }),
  );
}
