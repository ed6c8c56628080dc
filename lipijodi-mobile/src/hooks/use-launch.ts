import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useServices, useStores } from '@/hooks/use-services';

/** A speech engine that is still starting can answer with only some of its voices, or none. */
const SECOND_VOICE_CHECK_MS = 2000;

/** Opens the stores, then keeps them in step with the device. */
export function useLaunch(): void {
  const services = useServices();
  const stores = useStores();

  useEffect(() => {
    const { refresh: refreshVoices } = stores.voices.getState();
    const sendStats = (): void => void stores.outbox.flush();

    void stores.load().then(async () => {
      hideSplash();
      refreshVoices();
      await stores.clearLeftovers();
      sendStats();
    });

    const timer = setTimeout(refreshVoices, SECOND_VOICE_CHECK_MS);
    const subscriptions = [
      services.onForeground(refreshVoices),
      services.onForeground(sendStats),
      services.onOnline(sendStats),
      services.onOutsideWrite(() => void stores.load()),
    ];
    return () => {
      clearTimeout(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [services, stores]);
}
