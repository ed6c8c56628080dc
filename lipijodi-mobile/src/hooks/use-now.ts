import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';

const TICK_MS = 5000;
const FRESH_ENOUGH_MS = 1000;

/** The time, kept fresh while the screen is in front and on return from the background. */
export function useNow(): number {
  const services = useServices();
  const isFocused = useIsFocused();
  const [now, setNow] = useState(services.now);

  // Before paint, so that a screen coming back never shows counts from when it left.
  useLayoutEffect(() => {
    if (!isFocused) return;
    function refresh(): void {
      const time = services.now();
      setNow((shown) => (Math.abs(time - shown) < FRESH_ENOUGH_MS ? shown : time));
    }
    refresh();
    const timer = setInterval(refresh, TICK_MS);
    const unsubscribe = services.onForeground(refresh);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isFocused, services]);

  return now;
}
