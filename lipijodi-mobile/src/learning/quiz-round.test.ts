import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isRight } from '@/learning/quiz-question';
import {
  chooseOption,
  missedLetters,
  nextQuestion,
  scoreRound,
  startRound,
} from '@/learning/quiz-round';

import { seededRandom } from '../../../dev/stand-ins/seeded-random';
import {
  ALL_PAIRS,
  anyLetters,
  cardsFor,
  firstLetters,
  overSeeds,
  QUIZZED_CARD,
  reviewCard,
  TAMIL_TO_KANNADA,
} from '../../../dev/testing/cards';

const rightOption = (question) => question.answer;
const wrongOption = (question) => question.options.find((option) => !isRight(question, option));
const lettersAsked = ({ results }) => results.map(({ phonemeId }) => phonemeId);
const start = (cards, random) => startRound(TAMIL_TO_KANNADA, cards, 'toKnown', random);

function finish(started, random, { choose = rightOption, turnsRound = false } = {}) {
  let round = started;
  while (round.question) {
    if (turnsRound) round = nextQuestion(round, 'toTarget', random);
    round = nextQuestion(chooseOption(round, choose(round.question)), 'toKnown', random);
  }
  return round;
}

const playRounds = (cards, style) =>
  overSeeds(20, (random) => finish(start(cards, random), random, style));

test('a round has ten questions whatever is met, and no letter twice in a row', () => {
  fc.assert(
    fc.property(anyLetters, fc.nat(), ({ script, letters }, seed) => {
      const pair = ALL_PAIRS.find(({ targetScript }) => targetScript === script);
      const random = seededRandom(seed);
      const asked = lettersAsked(
        finish(startRound(pair, cardsFor(letters), 'toKnown', random), random),
      );
      expect(asked).toHaveLength(10);
      expect(asked.filter((id, i) => id === asked[i - 1])).toEqual([]);
    }),
  );
});

test.each([0, 3])('with %d letters met it previews the first ten', (count) => {
  for (const round of playRounds(cardsFor(firstLetters(count)))) {
    expect(round.isPreview).toBe(true);
    expect(lettersAsked(round).sort()).toEqual(firstLetters(10).sort());
  }
});

test.each([4, 9, 10])('with %d letters met it asks them all, and no other', (count) => {
  for (const round of playRounds(cardsFor(firstLetters(count)))) {
    expect(round.isPreview).toBe(false);
    expect(new Set(lettersAsked(round))).toEqual(new Set(firstLetters(count)));
  }
});

test.each([10, 11, 40])('with %d letters met none repeats, even when turned round', (count) => {
  for (const round of playRounds(cardsFor(firstLetters(count)), { turnsRound: true })) {
    expect(new Set(lettersAsked(round)).size).toBe(10);
  }
});

test('weak letters are asked far more often than mastered ones', () => {
  const weak = firstLetters(40).slice(20);
  const mastered = cardsFor(firstLetters(20), reviewCard({ intervalDays: 30 }));
  const asked = playRounds({ ...mastered, ...cardsFor(weak, QUIZZED_CARD) }).flatMap(lettersAsked);
  const weakShare = asked.filter((id) => weak.includes(id)).length / asked.length;
  expect(weakShare).toBeGreaterThan(0.75);
  expect(weakShare).toBeLessThan(1);
});

test('a sign is asked on the consonants that are met', () => {
  const cards = cardsFor(['ma', 'na', 'a', 'sign-i']);
  const answers = overSeeds(50, (random) => start(cards, random).question.answer);
  const shown = answers
    .filter(({ phonemeId }) => phonemeId === 'sign-i')
    .map(({ face }) => face.text);
  expect(new Set(shown)).toEqual(new Set(['ಮಿ', 'ನಿ']));
});

test('turning round asks another letter, and counts nothing', () => {
  overSeeds(20, (random) => {
    const round = start(cardsFor(firstLetters(4)), random);
    const { question, results } = nextQuestion(round, 'toTarget', random);
    expect(question.direction).toBe('toTarget');
    expect(question.answer.phonemeId).not.toBe(round.question.answer.phonemeId);
    expect(results).toEqual([]);
  });
});

test('a question takes only its first answer', () => {
  const round = start({}, seededRandom(1));
  const answered = chooseOption(round, wrongOption(round.question));
  expect(chooseOption(answered, rightOption(round.question))).toBe(answered);
});

test('the results name each missed letter once', () => {
  const choose = (question) =>
    (question.answer.phonemeId === 'ba' ? wrongOption : rightOption)(question);
  const [round] = playRounds(cardsFor(['ka', 'ga', 'ba', 'ma', 'na']), { choose });
  expect(scoreRound(round)).toEqual({ answered: 10, correct: 8 });
  expect(missedLetters(round)).toEqual(['ba']);
});
