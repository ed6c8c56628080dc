import { onTestFinished, vi } from 'vitest';

/** Puts the device in a time zone, until the test ends. */
export function moveTo(timeZone) {
  vi.stubEnv('TZ', timeZone);
  onTestFinished(() => vi.unstubAllEnvs());
}

/** Local time, unless the text names an offset. */
export const at = (isoText) => new Date(isoText).getTime();
