import { router, useFocusEffect } from 'expo-router';

import { goHome } from '@/lib/navigation';

// From outside the main stack, going Home would push a second one; so step back into it first.
function leave(): void {
  if (router.canGoBack()) router.back();
  goHome();
}

/** Unlike `Redirect`, it returns to a Home that is already open. */
export function ReturnHome(): null {
  useFocusEffect(leave);
  return null;
}
