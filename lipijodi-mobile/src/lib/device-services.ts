import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { createDeviceSpeech } from '@/lib/device-speech';
import type { Services, Subscribe } from '@/lib/services';
import { onOtherTabWrite } from '@/web/other-tabs';

const onForeground: Subscribe = (listener) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
};

const onOnline: Subscribe = (listener) => {
  // Android repeats the event on every small change of signal.
  let wasOnline = false;
  const subscription = addNetworkStateListener(({ isInternetReachable = false }) => {
    if (isInternetReachable && !wasOnline) listener();
    wasOnline = isInternetReachable;
  });
  return () => subscription.remove();
};

function pulse(right: boolean): void {
  const kind = right ? NotificationFeedbackType.Success : NotificationFeedbackType.Error;
  // The answer is on screen too, so a phone that cannot vibrate loses nothing.
  notificationAsync(kind).catch(() => {});
}

/** The real device. The statistics client is left to the entry point, which knows its address. */
export function createDeviceServices(): Omit<Services, 'stats'> {
  return {
    storage: AsyncStorage,
    speech: createDeviceSpeech(),
    pulse,
    now: () => Date.now(),
    random: Math.random,
    newId: randomUUID,
    onForeground,
    onOnline,
    onOutsideWrite: onOtherTabWrite,
  };
}
