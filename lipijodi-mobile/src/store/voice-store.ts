import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Speech, Voice } from '@/lib/speech';

interface VoiceState {
  /** Empty until the device answers, so a speaker button is never left waiting. */
  voices: readonly Voice[];
  refresh: () => void;
}

export type VoiceStore = StoreApi<VoiceState>;

export function createVoiceStore(speech: Speech): VoiceStore {
  return createStore<VoiceState>((set) => ({
    voices: [],
    refresh: () => {
      speech.listVoices().then(
        (voices) => set({ voices }),
        // A failure to list the voices does not mean that they are gone.
        () => {},
      );
    },
  }));
}
