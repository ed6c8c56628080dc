import * as v from 'valibot';

import { type Course, CourseSchema } from '@/store/format';

export const PROFILE_KEY = 'lipijodi:app';
export const OUTBOX_KEY = 'lipijodi:stats';

const DECK_KEY_PATTERN = /^lipijodi:course:([^:]+):(\w+)-(\w+)$/;
const PAGE_KEY_PATTERN = /:log:(\d+)$/;

/** How every key that belongs to a course begins. */
export function coursePrefix(courseId: string): string {
  return `lipijodi:course:${courseId}:`;
}

/** It names the pair, so the course list can be rebuilt from the keys alone. */
export function deckKey({ id, knownScript, targetScript }: Course): string {
  return `${coursePrefix(id)}${knownScript}-${targetScript}`;
}

export function pageKey(courseId: string, page: number): string {
  return `${coursePrefix(courseId)}log:${page}`;
}

export function courseFromKey(key: string, createdAt: number): Course | null {
  const [, id, knownScript, targetScript] = DECK_KEY_PATTERN.exec(key) ?? [];
  const parsed = v.safeParse(CourseSchema, { id, knownScript, targetScript, createdAt });
  return parsed.success ? parsed.output : null;
}

export function pageFromKey(key: string): number | null {
  const [, page] = PAGE_KEY_PATTERN.exec(key) ?? [];
  return page === undefined ? null : Number(page);
}
