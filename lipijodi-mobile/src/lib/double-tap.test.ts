import { expect, test } from 'vitest';

import { isDoubleTap } from '@/lib/double-tap';

const FIRST = { x: 100, y: 700, atMs: 5000 };

test('a first tap is never a double tap', () => {
  expect(isDoubleTap(null, FIRST)).toBe(false);
});

test('a quick second tap in about the same place is one', () => {
  expect(isDoubleTap(FIRST, { x: 110, y: 690, atMs: 5299 })).toBe(true);
});

test('a quick tap elsewhere is not held up', () => {
  expect(isDoubleTap(FIRST, { x: 120, y: 720, atMs: 5050 })).toBe(false);
});

test('a later tap in the same place is not held up', () => {
  expect(isDoubleTap(FIRST, { ...FIRST, atMs: 5300 })).toBe(false);
});

test('a clock that was set back does not block taps', () => {
  expect(isDoubleTap(FIRST, { ...FIRST, atMs: 0 })).toBe(false);
});
