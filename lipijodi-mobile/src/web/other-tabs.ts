import { Platform } from 'react-native';

import type { Subscribe } from '@/lib/services';

export const onOtherTabWrite: Subscribe = (listener) => {
  if (Platform.OS !== 'web') return () => {};
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
};
