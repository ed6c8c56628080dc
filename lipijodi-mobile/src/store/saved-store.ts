import type { GenericSchema } from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  decode,
  type Decoded,
  encode,
  type Fault,
  type KeyValueStorage,
} from '@/lib/versioned-json';
import { createStorageEntry } from '@/store/storage-entry';
import type { InTurn } from '@/store/turns';

export interface Saved<T> {
  value: T;
  /** Storage has been read. */
  loaded: boolean;
  /** Set while the stored value cannot be used; `value` is then not to be trusted. */
  fault: Fault | null;
}

/** A zustand store that mirrors one storage key. Every change is written first, shown second. */
export interface SavedStore<T> extends Omit<StoreApi<Saved<T>>, 'setState'> {
  load: () => Promise<Saved<T>>;
  /** The stored value, for background work: a read that fails rejects, and sets no fault. */
  latest: () => Promise<T>;
  /** Changes the latest stored value. Rejects, changing nothing, if it cannot be read or written. */
  update: (change: (latest: T) => T | Promise<T>) => Promise<T>;
  /** Writes over whatever is there, readable or not, so only a learner's own choice calls it. */
  overwrite: (make: () => T) => Promise<T>;
}

export interface Disk {
  storage: KeyValueStorage;
  inTurn: InTurn;
}

/** A missing key reads as `blank`, or as damaged if `isRequired` says that it must exist. */
export function createSavedStore<T extends object>(
  { storage, inTurn }: Disk,
  key: string,
  schema: GenericSchema<unknown, T>,
  blank: T,
  isRequired: () => boolean | Promise<boolean> = () => false,
): SavedStore<T> {
  const unread: Saved<T> = { value: blank, loaded: false, fault: null };
  const { setState, ...store } = createStore(() => unread);
  const entry = createStorageEntry(storage, key);
  let shownText: string | null | undefined;

  async function decodeMissingValue(): Promise<Decoded<T>> {
    return (await isRequired()) ? { fault: 'damaged' } : { value: blank };
  }

  async function read(): Promise<Saved<T>> {
    const text = await entry.readText();
    if (text !== shownText || store.getState().fault) {
      const decoded = text === null ? await decodeMissingValue() : decode(text, schema);
      shownText = text;
      setState({ loaded: true, fault: null, ...decoded });
    }
    return store.getState();
  }

  async function write(value: T): Promise<T> {
    shownText = await entry.writeText(encode(value));
    setState({ value, loaded: true, fault: null });
    return value;
  }

  async function load(): Promise<Saved<T>> {
    await read().catch(() => setState({ loaded: true, fault: 'damaged' }));
    return store.getState();
  }

  async function update(change: (latest: T) => T | Promise<T>): Promise<T> {
    // Read again every time, because a second browser tab may have written since.
    const { value, fault } = await read();
    if (fault) throw new Error(`${key} is ${fault}, so it was left as it is.`);
    const next = await change(value);
    return next === value ? value : write(next);
  }

  return {
    ...store,
    load: () => inTurn(load),
    latest: () => inTurn(() => update((value) => value)),
    update: (change) => inTurn(() => update(change)),
    overwrite: (make) => inTurn(() => write(make())),
  };
}
