import { notificationAsync } from 'expo-haptics';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { createDeviceServices } from '@/lib/device-services';
import { createStores } from '@/store/stores';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const device = { ...createDeviceServices(), stats: null };

test('a course and its grade are kept in AsyncStorage until it is deleted', async () => {
  const first = createStores(device);
  await first.profile.addCourse({ knownScript: 'taml', targetScript: 'knda' });
  const course = first.profile.getState().value.courses[0]!;
  await first.deckOf(course).answer([{ mode: 'quiz', phonemeId: 'ma', grade: 'again' }]);

  const next = createStores(device);
  await next.load();
  expect(next.deckOf(course).getState().value.cards).toMatchObject({ ma: { lapses: 1 } });
  await next.profile.deleteCourse(course.id);
  expect(await device.storage.getAllKeys()).toEqual(['lipijodi:app']);
});

test('a right answer and a wrong one feel different', () => {
  device.pulse(true);
  device.pulse(false);
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success'], ['error']]);
});

test('a phone that cannot vibrate leaves no rejection unhandled', () => {
  const refusal = Promise.reject(new Error('Haptics.notificationAsync is not available'));
  const then = jest.spyOn(refusal, 'then');
  jest.mocked(notificationAsync).mockReturnValueOnce(refusal);
  device.pulse(true);
  expect(then.mock.lastCall?.[1]).toEqual(expect.any(Function));
});

test('only a return to the front counts as the foreground, until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = device.onForeground(listener);
  const { lastCall, results } = jest.mocked(AppState.addEventListener).mock;
  const [event, emit] = lastCall!;
  expect(event).toBe('change');
  emit('inactive');
  emit('background');
  expect(listener).not.toHaveBeenCalled();
  emit('active');
  expect(listener).toHaveBeenCalledTimes(1);
  unsubscribe();
  expect(results[0]?.value.remove).toHaveBeenCalled();
});

test('coming online counts once however often it is repeated, until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = device.onOnline(listener);
  const { lastCall, results } = jest.mocked(addNetworkStateListener).mock;
  const [emit] = lastCall!;
  emit({ isConnected: false, isInternetReachable: false });
  expect(listener).not.toHaveBeenCalled();
  emit({ isConnected: true, isInternetReachable: true });
  emit({ isConnected: true, isInternetReachable: true });
  expect(listener).toHaveBeenCalledTimes(1);
  unsubscribe();
  expect(results[0]?.value.remove).toHaveBeenCalled();
});

test('listening for other tabs is harmless on a phone, which has none', () => {
  expect(() => device.onOutsideWrite(jest.fn())()).not.toThrow();
});
