import type { Services } from '@/lib/services';
import type { Speech, Utterance, Voice } from '@/lib/speech';

import { createFakeStatsClient, type FakeStatsClient } from './fake-stats-client';
import { createManualEvent, type ManualEvent } from './manual-event';
import { createMemoryStorage, type MemoryStorage } from './memory-storage';
import { seededRandom, seededUuid } from './seeded-random';

/** A whole device in memory, with handles to steer it and to see what the app did. */
export interface FakeServices extends Services {
  storage: MemoryStorage;
  stats: FakeStatsClient;
  speech: Speech & { voices: Voice[]; spoken: Utterance[] };
  pulses: boolean[];
  /** The clock stands still until `time` is set. */
  clock: { time: number };
  onForeground: ManualEvent;
  onOnline: ManualEvent;
  onOutsideWrite: ManualEvent;
}

interface FakeOptions {
  time?: number;
  seed?: number;
  stored?: Record<string, string>;
}

/** A Thursday at nine, local time. */
export const FAKE_START = new Date(2027, 0, 7, 9).getTime();

export function createFakeServices({
  time = FAKE_START,
  seed = 1,
  stored,
}: FakeOptions = {}): FakeServices {
  const random = seededRandom(seed);
  // Seeded by the time too, so a device opened later on earlier data does not repeat its ids.
  const idRandom = seededRandom(seed + time / 1000);
  const clock = { time };
  const pulses: boolean[] = [];
  const speech: FakeServices['speech'] = {
    voices: [],
    spoken: [],
    listVoices: async () => speech.voices,
    speak: (utterance) => speech.spoken.push(utterance),
  };

  return {
    storage: createMemoryStorage(stored),
    stats: createFakeStatsClient(),
    speech,
    pulses,
    pulse: (right) => pulses.push(right),
    clock,
    now: () => clock.time,
    random,
    newId: () => seededUuid(idRandom),
    onForeground: createManualEvent(),
    onOnline: createManualEvent(),
    onOutsideWrite: createManualEvent(),
  };
}
