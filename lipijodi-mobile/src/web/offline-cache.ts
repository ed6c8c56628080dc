import { Platform } from 'react-native';

/** Registers the service worker that `npm run build:web` writes. The dev server has none. */
export function cacheForOffline(): void {
  if (Platform.OS !== 'web' || process.env.NODE_ENV !== 'production') return;
  // Missing on plain HTTP and in some private windows, where the app still works online.
  const { serviceWorker } = navigator;
  if (!serviceWorker) return;

  function checkForRelease(): void {
    serviceWorker
      .register('/sw.js')
      .then((registration) => registration.update())
      .catch(() => {});
  }

  let pageRelease = serviceWorker.controller;
  serviceWorker.addEventListener('controllerchange', () => {
    pageRelease ??= serviceWorker.controller;
  });
  // A new release takes over while nobody is looking, never under a thumb.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) checkForRelease();
    else if (serviceWorker.controller !== pageRelease) location.reload();
  });
  window.addEventListener('load', checkForRelease);
}
