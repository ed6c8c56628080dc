import { SCRIPT_IDS } from 'lipijodi-content';
import * as v from 'valibot';

import { CARD_STATES } from '@/learning/card';

// What is on learners' phones: docs/storage.md says how to change it.

export interface Range {
  min: number;
  max: number;
  step: number;
}

export const RANGES = {
  newPerDay: { min: 0, max: 50, step: 1 },
  speechRate: { min: 0.5, max: 1.5, step: 0.1 },
} satisfies Record<string, Range>;

const within = ({ min, max }: Range): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

const Id = v.pipe(v.string(), v.uuid());
const Amount = v.pipe(v.number(), v.finite(), v.minValue(0));
const Count = v.pipe(Amount, v.integer());
const Time = v.pipe(v.number(), v.finite());

export const CourseSchema = v.pipe(
  v.object({
    id: Id,
    knownScript: v.picklist(SCRIPT_IDS),
    targetScript: v.picklist(SCRIPT_IDS),
    createdAt: Time,
  }),
  v.check((course) => course.knownScript !== course.targetScript),
);

const SettingsSchema = v.object({
  newPerDay: v.pipe(within(RANGES.newPerDay), v.integer()),
  speechRate: within(RANGES.speechRate),
  statsEnabled: v.boolean(),
  installId: Id,
  onboarded: v.boolean(),
});

export const ProfileSchema = v.object({
  settings: SettingsSchema,
  courses: v.array(CourseSchema),
  activeCourseId: v.nullable(Id),
  /** Only what belongs to these is ever cleared away, so nothing is deleted on a guess. */
  deletedCourseIds: v.array(Id),
  /** Earlier install ids whose data the server has yet to delete. */
  pendingDeletions: v.array(Id),
});

const CardSchema = v.object({
  state: v.picklist(CARD_STATES),
  ease: Amount,
  intervalDays: Amount,
  dueAt: v.nullable(Time),
  reps: Count,
  lapses: Count,
  lastGrade: v.nullable(Count),
  startedAt: v.nullable(Time),
  taught: v.boolean(),
  lastCarrierId: v.optional(v.string()),
});

const LogRowSchema = v.pipe(
  v.tuple([v.string(), v.number(), v.number(), v.number()]),
  v.readonly(),
);

export const DeckSchema = v.object({
  cards: v.record(v.string(), CardSchema),
  log: v.pipe(v.array(LogRowSchema), v.readonly()),
  /** How many pages of older log rows lie under keys of their own. */
  sealedPages: Count,
  resetAt: v.nullable(Time),
});

export const OutboxSchema = v.object({
  /** The id that the events were recorded under. */
  installId: v.nullable(Id),
  events: v.array(
    v.object({
      name: v.string(),
      props: v.record(v.string(), v.union([v.string(), v.number()])),
      at: v.string(),
    }),
  ),
});

export type Course = v.InferOutput<typeof CourseSchema>;
export type Settings = v.InferOutput<typeof SettingsSchema>;
export type Profile = v.InferOutput<typeof ProfileSchema>;
export type StoredDeck = v.InferOutput<typeof DeckSchema>;
export type StoredOutbox = v.InferOutput<typeof OutboxSchema>;

export const BLANK_DECK: StoredDeck = { cards: {}, log: [], sealedPages: 0, resetAt: null };
export const EMPTY_OUTBOX: StoredOutbox = { installId: null, events: [] };
