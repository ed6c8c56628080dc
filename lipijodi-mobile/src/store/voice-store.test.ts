import { setImmediate } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { createVoiceStore } from '@/store/voice-store';

const KANNADA = { id: 'kn', locale: 'kn-IN', needsNetwork: false };

async function voicesAfter(...answers) {
  const listVoices = vi.fn();
  const store = createVoiceStore({ listVoices });
  for (const answer of answers) {
    listVoices.mockImplementationOnce(answer);
    store.getState().refresh();
    await setImmediate();
  }
  return store.getState().voices;
}

const lists = async () => [KANNADA];
const isEmpty = async () => [];
const hangs = () => new Promise(() => {});
const fails = () => Promise.reject(new Error('The engine is busy.'));

test('a voice is found when the device is asked again', async () => {
  expect(await voicesAfter(isEmpty, hangs, lists)).toEqual([KANNADA]);
});

test('a voice that was removed is forgotten', async () => {
  expect(await voicesAfter(lists, isEmpty)).toEqual([]);
});

test('a failure to list the voices keeps those already known', async () => {
  expect(await voicesAfter(lists, fails)).toEqual([KANNADA]);
});
