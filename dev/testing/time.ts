// 2027-01-07 09:00 local time, a Thursday.
export { FAKE_START as NOW } from '../stand-ins/fake-services';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
