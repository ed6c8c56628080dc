import type { PhonemeId } from 'lipijodi-content';

import { type Card, cardOf, type Cards, metLetters, type ScriptPair } from '@/learning/card';
import { chooseCarrier, starterLetters, teachingIds } from '@/learning/letters';
import { type Mastery, masteryOf } from '@/learning/mastery';
import {
  buildQuestion,
  type Direction,
  isRight,
  type Question,
  type QuizLetter,
} from '@/learning/quiz-question';
import { pick, preferring, type Random } from '@/learning/random';
import { type Score, scoreOf } from '@/learning/score';

export const ROUND_LENGTH = 10;

const MIN_MET_LETTERS = 4;
const WEIGHTS: Record<Mastery, number> = { notStarted: 6, learning: 6, young: 3, mastered: 1 };

export interface QuizRound {
  pair: ScriptPair;
  /** The cards as the round began, and the letters that it draws from. */
  cards: Cards;
  pool: readonly PhonemeId[];
  /** Too few letters are met, so the round asks the first ones that Review teaches. */
  isPreview: boolean;
  results: readonly { phonemeId: PhonemeId; right: boolean }[];
  /** Null once the round is over. */
  question: Question | null;
  chosen: QuizLetter | null;
}

export function startRound(
  pair: ScriptPair,
  cards: Cards,
  direction: Direction,
  random: Random,
): QuizRound {
  const met = metLetters(cards);
  const metInScript = teachingIds(pair.targetScript).filter((id) => met.has(id));
  const isPreview = metInScript.length < MIN_MET_LETTERS;
  const pool = isPreview ? starterLetters(pair.targetScript) : metInScript;
  const round = { pair, cards, pool, isPreview, results: [], question: null, chosen: null };
  return nextQuestion(round, direction, random);
}

/** Avoids the letter just shown, so that turning the direction round gives no answer away. */
export function nextQuestion(round: QuizRound, direction: Direction, random: Random): QuizRound {
  const { pair, cards, pool, results } = round;
  if (results.length === ROUND_LENGTH) return { ...round, question: null, chosen: null };

  const timesAsked = (id: PhonemeId): number => results.filter((r) => r.phonemeId === id).length;
  const askable = pool.length < ROUND_LENGTH ? pool : pool.filter((id) => timesAsked(id) === 0);
  const others = preferring(askable, (id) => id !== round.question?.answer.phonemeId);
  const fewest = Math.min(...others.map(timesAsked));
  const candidates = others.filter((id) => timesAsked(id) === fewest);

  const phonemeId = pick(candidates, random, (id) => weakness(cardOf(cards, id)));
  const choice = { script: pair.targetScript, met: new Set(pool), random };
  const request = { phonemeId, carrierId: chooseCarrier(phonemeId, choice), direction };
  return { ...round, question: buildQuestion(pair, request, random), chosen: null };
}

export function chooseOption(round: QuizRound, chosen: QuizLetter): QuizRound {
  const { question } = round;
  if (!question || round.chosen) return round;
  const result = { phonemeId: question.answer.phonemeId, right: isRight(question, chosen) };
  return { ...round, chosen, results: [...round.results, result] };
}

export function scoreRound({ results }: QuizRound): Score {
  return scoreOf(results.map(({ right }) => right));
}

export function missedLetters({ results }: QuizRound): PhonemeId[] {
  return [...new Set(results.filter(({ right }) => !right).map(({ phonemeId }) => phonemeId))];
}

function weakness(card: Card): number {
  return WEIGHTS[masteryOf(card)] / card.ease;
}
