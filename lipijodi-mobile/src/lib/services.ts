import type { StatsClient } from '@/api/stats-client';
import type { Speech } from '@/lib/speech';
import type { KeyValueStorage } from '@/lib/versioned-json';

/** Calls the listener on each event, until the function that it returns is called. */
export type Subscribe = (listener: () => void) => () => void;

/** All that the app needs from outside itself. The entry point hands these in. */
export interface Services {
  storage: KeyValueStorage;
  /** Null in a build with no server address, which records and sends nothing. */
  stats: StatsClient | null;
  speech: Speech;
  pulse: (right: boolean) => void;
  now: () => number;
  random: () => number;
  newId: () => string;
  onForeground: Subscribe;
  onOnline: Subscribe;
  /** Another copy of the app, such as a second browser tab, has written to storage. */
  onOutsideWrite: Subscribe;
}
