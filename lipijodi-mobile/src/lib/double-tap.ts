const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_SLOP_PX = 24;

export interface Tap {
  x: number;
  y: number;
  atMs: number;
}

/**
 * The second half of a double tap lands on whatever the first one brought up, unseen. Going by
 * place as well as time means that a quick, deliberate tap elsewhere is never held up.
 */
export function isDoubleTap(first: Tap | null, second: Tap): boolean {
  if (!first) return false;
  const distance = Math.hypot(second.x - first.x, second.y - first.y);
  return Math.abs(second.atMs - first.atMs) < DOUBLE_TAP_MS && distance < DOUBLE_TAP_SLOP_PX;
}
