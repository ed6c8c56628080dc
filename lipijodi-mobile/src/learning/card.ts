import type { PhonemeId, ScriptId } from 'lipijodi-content';

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

export const CARD_STATES = ['new', 'learning', 'review', 'relearning'] as const;
export type CardState = (typeof CARD_STATES)[number];

/** One letter's schedule in one course. Times are milliseconds since 1970. */
export interface Card {
  state: CardState;
  ease: number;
  intervalDays: number;
  dueAt: number | null;
  reps: number;
  lapses: number;
  lastGrade: number | null;
  /** When it left the new state, which is what the daily limit counts. */
  startedAt: number | null;
  /** False until Review has introduced it: a quiz can grade a letter without teaching it. */
  taught: boolean;
  /** The consonant that a sign was last asked on, so that the next one differs. */
  lastCarrierId?: PhonemeId;
}

/** A course's cards by letter. A letter with no entry is new. */
export type Cards = Readonly<Record<PhonemeId, Card>>;

export interface ScriptPair {
  knownScript: ScriptId;
  targetScript: ScriptId;
}

export const NEW_CARD: Card = {
  state: 'new',
  ease: 2.5,
  intervalDays: 0,
  dueAt: null,
  reps: 0,
  lapses: 0,
  lastGrade: null,
  startedAt: null,
  taught: false,
};

export function cardOf(cards: Cards, phonemeId: PhonemeId): Card {
  return cards[phonemeId] ?? NEW_CARD;
}

/** 1 for Again up to 4 for Easy. */
export function gradeNumber(grade: Grade): number {
  return GRADES.indexOf(grade) + 1;
}

export function metLetters(cards: Cards): Set<PhonemeId> {
  return new Set(Object.keys(cards).filter((id) => cardOf(cards, id).state !== 'new'));
}

export function isSamePair(a: ScriptPair, b: ScriptPair): boolean {
  return a.knownScript === b.knownScript && a.targetScript === b.targetScript;
}
