import { useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { saveOrWarn } from '@/lib/toasts';

/** Gives the next state. One that must write first is async, and rejects if the write fails. */
type Move<State> = (state: State) => State | Promise<State>;

interface Flow<State> {
  store: StoreApi<State>;
  run: (move: Move<State>) => void;
}

function createFlow<State>(start: () => State): Flow<State> {
  const store = createStore(start);
  const show = (state: State): void => store.setState(state, true);
  let isWriting = false;

  function run(move: Move<State>): void {
    if (isWriting) return;
    const next = move(store.getState());
    if (!(next instanceof Promise)) return show(next);
    isWriting = true;
    void saveOrWarn(next.finally(() => (isWriting = false)).then(show));
  }

  return { store, run };
}

/**
 * The state of a practice screen. Each move sees the latest state, a move made during a write is
 * ignored, and a failed write shows a toast and leaves the state as it was.
 */
export function useFlow<State>(start: () => State): [State, (move: Move<State>) => void] {
  const [{ store, run }] = useState(() => createFlow(start));
  return [useStore(store), run];
}
