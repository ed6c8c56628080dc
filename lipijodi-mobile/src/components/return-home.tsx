import { useFocusEffect } from 'expo-router';

import { goHome } from '@/lib/navigation';

/** Unlike `Redirect`, it goes back to a Home that is already open and does not stack another. */
export function ReturnHome(): null {
  useFocusEffect(goHome);
  return null;
}
