import * as ExpoSpeech from 'expo-speech';

import { createDeviceSpeech } from '@/lib/device-speech';

// As in expo-speech: `speak` returns nothing and queues, and `stop` empties the queue a moment later.
const mockQueue: { text: string; onStart?: () => void; onError?: (error: Error) => void }[] = [];
jest.mock('expo-speech', () => ({
  speak: jest.fn((text, options) => void mockQueue.push({ text, ...options })),
  stop: jest.fn(() => Promise.resolve().then(() => void mockQueue.splice(0))),
  getAvailableVoicesAsync: jest.fn(),
}));

jest.useFakeTimers();

const voice = { id: 'kn-in-x-knf-local', locale: 'kn-IN', needsNetwork: false };
const speech = createDeviceSpeech();

async function say(text: string) {
  const onError = jest.fn();
  speech.speak({ text, voice, rate: 0.8, onError });
  await jest.advanceTimersByTimeAsync(0);
  return { onError, queued: mockQueue.at(-1) };
}

test('speaks with the voice’s id as well as its language, at the rate given', async () => {
  await say('ಮ');
  expect(mockQueue).toMatchObject([{ text: 'ಮ', voice: voice.id, language: 'kn-IN', rate: 0.8 }]);
});

test('cuts off what is being said, where expo-speech would queue behind it', async () => {
  await say('ಮ');
  await say('ನ');
  expect(mockQueue).toMatchObject([{ text: 'ನ' }]);
});

test('says only the last of two that are asked for before the engine has stopped', async () => {
  await Promise.all([say('ಮ'), say('ನ')]);
  expect(mockQueue.map(({ text }) => text)).toEqual(['ನ']);
});

test('reports an error from the engine', async () => {
  const { onError, queued } = await say('ಮ');
  queued?.onError?.(new Error());
  expect(onError).toHaveBeenCalledTimes(1);
});

test('reports an engine that cannot be stopped', async () => {
  jest.mocked(ExpoSpeech.stop).mockRejectedValueOnce(new Error());
  expect((await say('ಮ')).onError).toHaveBeenCalledTimes(1);
});

test('reports speech that never starts, for which expo-speech calls nothing', async () => {
  const { onError } = await say('ಮ');
  jest.runAllTimers();
  expect(onError).toHaveBeenCalledTimes(1);
});

test('does not report speech that has started, however long it takes', async () => {
  const { onError, queued } = await say('ಮ');
  queued!.onStart!();
  jest.runAllTimers();
  expect(onError).not.toHaveBeenCalled();
});

test('does not report the error that a browser gives for being cut off', async () => {
  const { onError, queued } = await say('ಮ');
  await say('ನ');
  queued!.onError!(new Error('interrupted'));
  expect(onError).not.toHaveBeenCalled();
});

test.each([
  ['iOS', { identifier: 'com.apple.voice.compact.kn-IN.Soumya' }, false],
  ['Android, installed', { identifier: 'kn-in-x-knf-local' }, false],
  ['Android, online', { identifier: 'kn-in-x-knf-network' }, true],
  ['a browser, installed', { identifier: 'Kannada', localService: true }, false],
  ['a browser, online', { identifier: 'Kannada', localService: false }, true],
])('lists a voice from %s', async (_, fields, needsNetwork) => {
  const listed = { name: 'Kannada', quality: 'Default', language: 'kn-IN', ...fields };
  jest.mocked(ExpoSpeech.getAvailableVoicesAsync).mockResolvedValue([listed as ExpoSpeech.Voice]);
  expect(await speech.listVoices()).toEqual([
    { id: fields.identifier, locale: 'kn-IN', needsNetwork },
  ]);
});
