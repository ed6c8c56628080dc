import type { KeyValueStorage } from '@/lib/versioned-json';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** How many more writes succeed. 0 is a full disk; running out midway is a killed app. */
  writesLeft: number;
  /** How many writes fail after those, before the disk works again. */
  failuresLeft: number;
}

export function createMemoryStorage(initial: Record<string, string> = {}): MemoryStorage {
  const values = new Map(Object.entries(initial));

  function spendWrite(): void {
    if (storage.writesLeft <= 0 && storage.failuresLeft > 0) {
      storage.failuresLeft -= 1;
      throw new Error('The disk is full.');
    }
    storage.writesLeft -= 1;
  }

  const storage: MemoryStorage = {
    values,
    writesLeft: Infinity,
    failuresLeft: Infinity,
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    setItem: async (key, value) => {
      spendWrite();
      values.set(key, value);
    },
    // One key at a time, because only Android removes several at once.
    multiRemove: async (keys) => {
      for (const key of keys) {
        spendWrite();
        values.delete(key);
      }
    },
  };
  return storage;
}
