import type { KeyValueStorage } from '@/lib/versioned-json';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** How many more writes succeed. 0 is a full disk; running out midway is a killed app. */
  writesLeft: number;
  /** How many writes fail after those, before the disk works again. */
  failuresLeft: number;
  /** Discards the state that a storage library holds in memory. */
  restartProcess: () => void;
}

/** Counts one disk write against `writesLeft`, and throws if that write must fail. */
export function consumeWrite(storage: MemoryStorage): void {
  if (storage.writesLeft <= 0 && storage.failuresLeft > 0) {
    storage.failuresLeft -= 1;
    throw new Error('The disk is full.');
  }
  storage.writesLeft -= 1;
}

export function createMemoryStorage(initial: Record<string, string> = {}): MemoryStorage {
  const values = new Map(Object.entries(initial));

  const storage: MemoryStorage = {
    values,
    writesLeft: Infinity,
    failuresLeft: Infinity,
    restartProcess: () => {},
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    setItem: async (key, value) => {
      consumeWrite(storage);
      values.set(key, value);
    },
    // One key at a time, because only Android removes several at once.
    multiRemove: async (keys) => {
      for (const key of keys) {
        consumeWrite(storage);
        values.delete(key);
      }
    },
  };
  return storage;
}
