import type { PhonemeId } from 'lipijodi-content';

import { type Answer, applyAnswer, MODES } from '@/learning/answer';
import { type Card, cardOf, type Cards, gradeNumber } from '@/learning/card';

/** A tuple, because Android allows 6 MB in all and no row is ever dropped. */
export type LogRow = readonly [phonemeId: PhonemeId, grade: number, mode: number, at: number];

/** A course's cards with its newest log rows. They change together, so they cannot disagree. */
export interface Deck {
  cards: Cards;
  log: readonly LogRow[];
}

/** What some answers did to a deck, which is all that it takes to undo them. */
export type Receipt = readonly { row: LogRow; before: Card; after: Card }[];

export function receiptFor(cards: Cards, answers: readonly Answer[], now: number): Receipt {
  return answers.map((answer) => {
    const before = cardOf(cards, answer.phonemeId);
    const mode = MODES.indexOf(answer.mode);
    const row: LogRow = [answer.phonemeId, gradeNumber(answer.grade), mode, now];
    return { row, before, after: applyAnswer(before, answer, now) };
  });
}

export function applyReceipt({ cards, log }: Deck, receipt: Receipt): Deck {
  return {
    cards: receipt.reduce((next, { row: [id], after }) => withCard(next, id, after), cards),
    log: [...log, ...receipt.map(({ row }) => row)],
  };
}

/** Null if a card has been answered again or reset since: undoing would then lose that change. */
export function revertReceipt(deck: Deck, receipt: Receipt): Deck | null {
  let { cards } = deck;
  const log = [...deck.log];
  for (const { row, before, after } of receipt) {
    const [phonemeId] = row;
    const index = log.map(String).lastIndexOf(String(row));
    if (index < 0) return null;
    log.splice(index, 1);
    if (after === before) continue;
    const isAnsweredSince = log.slice(index).some(([id]) => id === phonemeId);
    if (isAnsweredSince || cardOf(cards, phonemeId).reps !== after.reps) return null;
    cards = withCard(cards, phonemeId, before);
  }
  return { cards, log };
}

function withCard(cards: Cards, phonemeId: PhonemeId, card: Card): Cards {
  const next = { ...cards, [phonemeId]: card };
  if (card.state === 'new') delete next[phonemeId];
  return next;
}
