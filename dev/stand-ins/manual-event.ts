import type { Subscribe } from '@/lib/services';

/** A device event that is fired by hand. */
export interface ManualEvent extends Subscribe {
  fire: () => void;
}

export function createManualEvent(): ManualEvent {
  const listeners = new Set<() => void>();
  const subscribe: Subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  return Object.assign(subscribe, { fire: () => [...listeners].forEach((listener) => listener()) });
}
