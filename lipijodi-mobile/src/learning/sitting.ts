import type { PhonemeId, ScriptId, Word } from 'lipijodi-content';

import { type Cards, type Grade, metLetters } from '@/learning/card';
import type { Receipt } from '@/learning/deck';
import type { Random } from '@/learning/random';
import { type Score, scoreOf } from '@/learning/score';
import { planSteps, type Step } from '@/learning/sitting-plan';
import { wordsUnlockedBy } from '@/learning/words';

const STEPS_BEFORE_SECOND_LOOK = 3;
const MAX_SECOND_LOOKS = 2;

interface GradeGiven {
  phonemeId: PhonemeId;
  grade: Grade;
  /** What undo restores: the stored card and log, and the sitting's own steps. */
  receipt: Receipt;
  stepsBefore: readonly Step[];
}

/** One visit to Review. Each move returns the sitting unchanged when it is not allowed. */
export interface Sitting {
  /** What is left; the first is on screen. */
  steps: readonly Step[];
  revealed: boolean;
  grades: readonly GradeGiven[];
  cardCount: number;
  metAtStart: ReadonlySet<PhonemeId>;
}

export interface SittingSummary extends Score {
  introduced: number;
}

export function startSitting(
  script: ScriptId,
  cards: Cards,
  letters: readonly PhonemeId[],
  random: Random,
): Sitting {
  return {
    steps: planSteps(script, cards, letters, random),
    revealed: false,
    grades: [],
    cardCount: letters.length,
    metAtStart: metLetters(cards),
  };
}

/** Moves past a letter being met, or turns a card over. */
export function proceed(sitting: Sitting): Sitting {
  const [step, ...rest] = sitting.steps;
  if (!step || sitting.revealed) return sitting;
  return step.kind === 'meet' ? { ...sitting, steps: rest } : { ...sitting, revealed: true };
}

export function recordGrade(sitting: Sitting, grade: Grade, receipt: Receipt): Sitting {
  const [step, ...rest] = sitting.steps;
  if (step?.kind !== 'ask' || !sitting.revealed) return sitting;
  const given = { phonemeId: step.phonemeId, grade, receipt, stepsBefore: sitting.steps };
  const steps = grade === 'again' ? withSecondLook(rest, step, 1) : rest;
  return { ...sitting, steps, revealed: false, grades: [...sitting.grades, given] };
}

export function answerSecondLook(sitting: Sitting, gotIt: boolean): Sitting {
  const [step, ...rest] = sitting.steps;
  if (step?.kind !== 'secondLook' || !sitting.revealed) return sitting;
  const returns = !gotIt && step.attempt < MAX_SECOND_LOOKS;
  const steps = returns ? withSecondLook(rest, step, step.attempt + 1) : rest;
  return { ...sitting, steps, revealed: false };
}

export function undoGrade(sitting: Sitting): Sitting {
  const last = sitting.grades.at(-1);
  if (!last) return sitting;
  const grades = sitting.grades.slice(0, -1);
  return { ...sitting, steps: last.stepsBefore, revealed: false, grades };
}

export function summarize({ grades, metAtStart }: Sitting): SittingSummary {
  return {
    ...scoreOf(grades.map(({ grade }) => grade !== 'again')),
    introduced: grades.filter(({ phonemeId }) => !metAtStart.has(phonemeId)).length,
  };
}

export function lettersMissedIn({ grades }: Sitting): PhonemeId[] {
  return grades.filter(({ grade }) => grade === 'again').map(({ phonemeId }) => phonemeId);
}

export function wordsUnlockedIn({ grades, metAtStart }: Sitting, script: ScriptId): Word[] {
  const graded = grades.map(({ phonemeId }) => phonemeId);
  return wordsUnlockedBy(script, metAtStart, graded);
}

function withSecondLook(steps: Step[], { phonemeId, carrierId }: Step, attempt: number): Step[] {
  let place = STEPS_BEFORE_SECOND_LOOK;
  while (isMidGroup(steps[place])) place += 1;
  const look: Step = { kind: 'secondLook', phonemeId, carrierId, attempt };
  return [...steps.slice(0, place), look, ...steps.slice(place)];
}

function isMidGroup(step: Step | undefined): boolean {
  return step?.kind === 'meet' && step.position > 1;
}
