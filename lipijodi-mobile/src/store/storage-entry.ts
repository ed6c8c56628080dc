import type { KeyValueStorage } from '@/lib/versioned-json';

/** AsyncStorage on iOS keeps a value of this length or more in a file, others in its manifest. */
const IOS_FILE_MIN_LENGTH = 1025;

/** One key's JSON text. A failed read or write leaves it unchanged. Calls must not overlap. */
export interface StorageEntry {
  readText: () => Promise<string | null>;
  /** Resolves to the text as stored, which may have trailing spaces. */
  writeText: (text: string) => Promise<string>;
}

/** Compensates for how AsyncStorage fails on iOS: see "Failures on iOS" in docs/storage.md. */
export function createStorageEntry(storage: KeyValueStorage, key: string): StorageEntry {
  /** The result of the last successful read or write; undefined before the first. */
  let lastText: string | null | undefined;
  let hasReadFailed = false;

  async function readText(): Promise<string | null> {
    if (hasReadFailed) return retryRead();
    try {
      lastText = await storage.getItem(key);
      return lastText;
    } catch (error) {
      hasReadFailed = true;
      if (lastText === undefined) throw error;
      return retryRead();
    }
  }

  /** iOS drops a key whose file it failed to read, so null does not mean that it was never set. */
  async function retryRead(): Promise<string | null> {
    const text = await storage.getItem(key);
    if (text !== null) lastText = text;
    else if (lastText === undefined) throw new Error(`${key} is missing after a failed read.`);
    else if (lastText !== null) await storage.setItem(key, lastText);
    hasReadFailed = false;
    return lastText;
  }

  async function writeText(text: string): Promise<string> {
    // iOS moves a shrinking value to its manifest non-atomically, deleting the file first.
    const isInFile = (lastText?.length ?? 0) >= IOS_FILE_MIN_LENGTH;
    const paddedText = isInFile ? text.padEnd(IOS_FILE_MIN_LENGTH) : text;
    try {
      await storage.setItem(key, paddedText);
    } catch (error) {
      // A rollback that fails on disk still corrects the library's memory, which is all it must do.
      await rollBackWrite(paddedText).catch(() => {});
      throw error;
    }
    lastText = paddedText;
    hasReadFailed = false;
    return paddedText;
  }

  /** iOS keeps `rejectedText` in memory, returns it from reads and may persist it later. */
  async function rollBackWrite(rejectedText: string): Promise<void> {
    if ((await storage.getItem(key)) !== rejectedText) return;
    if (typeof lastText === 'string') await storage.setItem(key, lastText);
    else await storage.multiRemove([key]);
  }

  return { readText, writeText };
}
