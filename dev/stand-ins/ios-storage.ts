import { consumeWrite, createMemoryStorage, type MemoryStorage } from './memory-storage';

const INLINE_VALUE_MAX_LENGTH = 1024;

/** Maps a key to its inline value, or to null if the value is in a file. */
type Manifest = Map<string, string | null>;

export interface IosStorage extends MemoryStorage {
  /** Evicts `key` from the cache, and makes the next read of its file fail. */
  failNextRead: (key: string) => void;
}

/**
 * Models RNCAsyncStorage.mm of AsyncStorage 2.2.0, whose in-memory manifest and cache diverge from
 * the disk after a failure. `values` is a read-only view of the disk, and `writesLeft` counts the
 * writes of files and of the manifest.
 */
export function createIosStorage(initial: Record<string, string> = {}): IosStorage {
  const isInline = (value: string): boolean => value.length <= INLINE_VALUE_MAX_LENGTH;
  const entries = Object.entries(initial);
  const files = new Map(entries.filter(([, value]) => !isInline(value)));
  const cache = new Map<string, string>();
  const failingKeys = new Set<string>();
  let diskManifest: Manifest = new Map(
    entries.map(([key, value]) => [key, isInline(value) ? value : null]),
  );
  let manifest: Manifest = new Map(diskManifest);

  function refreshValues(): void {
    storage.values.clear();
    for (const [key, inlineValue] of diskManifest) {
      const value = inlineValue ?? files.get(key);
      if (value !== undefined) storage.values.set(key, value);
    }
  }

  function writeManifest(): void {
    consumeWrite(storage);
    diskManifest = new Map(manifest);
    refreshValues();
  }

  function readFile(key: string): string | null {
    if (failingKeys.delete(key)) {
      manifest.delete(key);
      throw new Error('Failed to read storage file.');
    }
    if (!files.has(key)) manifest.delete(key);
    return files.get(key) ?? null;
  }

  function writeFile(key: string, value: string): void {
    cache.set(key, value);
    consumeWrite(storage);
    files.set(key, value);
    refreshValues();
  }

  function removeFile(key: string): void {
    files.delete(key);
    cache.delete(key);
    refreshValues();
  }

  const isInFile = (key: string): boolean => manifest.get(key) === null;

  const storage: IosStorage = {
    ...createMemoryStorage(initial),
    getAllKeys: async () => [...manifest.keys()],
    getItem: async (key) =>
      isInFile(key) ? (cache.get(key) ?? readFile(key)) : (manifest.get(key) ?? null),
    setItem: async (key, value) => {
      if (isInline(value)) {
        if (isInFile(key)) removeFile(key);
        manifest.set(key, value);
      } else {
        writeFile(key, value);
        if (isInFile(key)) return;
        manifest.set(key, null);
      }
      writeManifest();
    },
    multiRemove: async (keys) => {
      const listedKeys = keys.filter((key) => manifest.has(key));
      for (const key of listedKeys) {
        if (isInFile(key)) removeFile(key);
        manifest.delete(key);
      }
      if (listedKeys.length > 0) writeManifest();
    },
    restartProcess: () => {
      manifest = new Map(diskManifest);
      cache.clear();
    },
    failNextRead: (key) => {
      if (!isInFile(key)) throw new Error(`The value of ${key} is not in a file.`);
      cache.delete(key);
      failingKeys.add(key);
    },
  };
  return storage;
}
