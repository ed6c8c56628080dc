import type { KeyValueStorage } from '@/lib/versioned-json';

import { sampleLearner } from '../sample-learner';

const PREFIX = 'demo/';

export interface DemoStorage extends KeyValueStorage {
  /** Replaces everything with the sample learner, two weeks in. */
  startOver: () => Promise<void>;
}

/** Keys of its own on the device, so the demo never touches real progress. */
export function createDemoStorage(device: KeyValueStorage): DemoStorage {
  const ownKeys = async (): Promise<string[]> =>
    (await device.getAllKeys()).filter((key) => key.startsWith(PREFIX));

  async function startOver(): Promise<void> {
    const values = await sampleLearner({ now: Date.now() });
    await device.multiRemove(await ownKeys());
    for (const [key, value] of Object.entries(values)) await device.setItem(PREFIX + key, value);
  }

  const ready = ownKeys().then((keys) => (keys.length === 0 ? startOver() : undefined));

  return {
    getItem: (key) => ready.then(() => device.getItem(PREFIX + key)),
    setItem: (key, value) => ready.then(() => device.setItem(PREFIX + key, value)),
    multiRemove: (keys) => ready.then(() => device.multiRemove(keys.map((key) => PREFIX + key))),
    getAllKeys: async () => (await ready.then(ownKeys)).map((key) => key.slice(PREFIX.length)),
    startOver,
  };
}
