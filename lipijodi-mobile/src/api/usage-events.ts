import type { ScriptPair } from '@/learning/card';
import type { Score } from '@/learning/score';

/** Every event that the app records, with its counts. docs/privacy.md must list the same. */
interface EventCounts {
  course_started: Record<string, never>;
  review_finished: Score & { introduced: number };
  quiz_finished: Score;
  read_aloud_finished: Score;
}

export type UsageEvent = {
  [Name in keyof EventCounts]: {
    name: Name;
    pair: ScriptPair;
    counts: EventCounts[Name];
  };
}[keyof EventCounts];

export type SittingEvent = Exclude<UsageEvent, { name: 'course_started' }>;
