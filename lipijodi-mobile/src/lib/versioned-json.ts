import * as v from 'valibot';

export const FORMAT_VERSION = 1;

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

/** Why a stored value cannot be used: it is broken, or a later release wrote it. */
export type Fault = 'damaged' | 'newer';

export type Decoded<T> = { value: T } | { fault: Fault };

const Versioned = v.object({ version: v.number() });

export function encode(value: object): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...value });
}

export function decode<T>(text: string, schema: v.GenericSchema<unknown, T>): Decoded<T> {
  try {
    const json: unknown = JSON.parse(text);
    const { version } = v.parse(Versioned, json);
    if (version === FORMAT_VERSION) return { value: v.parse(schema, json) };
    return { fault: version > FORMAT_VERSION ? 'newer' : 'damaged' };
  } catch {
    return { fault: 'damaged' };
  }
}
