import { screen } from '@testing-library/react-native';
import { carriersOf, faceOf } from 'lipijodi-content';

import { announcements, open, wait, WRITE_FAILED } from '../../../test/app';
import {
  button,
  doubleTap,
  type Element,
  heading,
  radio,
  tap,
  textOf,
} from '../../../test/controls';
import { cardsFor, DAY_MS, KANNADA_LETTERS, MINUTE_MS, NOW, stored } from '../../../test/learner';

const LETTERS = ['ma', 'na', 'ra', 'va', 'ka', 'ga', 'ta', 'da', 'la', 'ya'];
const TEN_DUE = { cards: cardsFor(LETTERS) };
const PAUSE_MS = 1000;

const FACES = KANNADA_LETTERS.flatMap((phonemeId) =>
  [undefined, ...carriersOf('knda', phonemeId)].map((carrierId) => ({
    phonemeId,
    ...faceOf('taml', 'knda', phonemeId, carrierId),
  })),
);

/** Reads a prompt or an option as a learner would, in either script. */
function letterOn(element: Element) {
  const shown = textOf(element);
  return FACES.find(({ text, knownText, label }) => [text, knownText + label].includes(shown))!;
}

const prompt = () => screen.getByTestId('quiz-prompt');
const options = () => screen.getAllByTestId('quiz-option');

function question() {
  const asked = letterOn(prompt());
  const offered = options();
  const right = offered.find((option) => letterOn(option) === asked)!;
  return { asked, right, wrong: offered.find((option) => option !== right)! };
}

test.each([
  ['Kannada → Tamil', /^\p{Script=Kannada}+$/u, /^\p{Script=Tamil}+\p{Script=Latin}+$/u],
  ['Tamil → Kannada', /^\p{Script=Tamil}+\p{Script=Latin}+$/u, /^\p{Script=Kannada}+$/u],
])('%s asks one letter and offers four of the other script', async (direction, asks, offers) => {
  await open('/quiz', TEN_DUE);
  await tap(radio(direction));
  expect(prompt()).toHaveTextContent(asks);
  expect([...new Set(options().map(textOf))]).toEqual(Array(4).fill(expect.stringMatching(offers)));
  await tap(question().right);
  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

test('a screen reader is given no Kannada letter, which would say the answer', async () => {
  await open('/quiz', TEN_DUE);
  for (const direction of ['Kannada → Tamil', 'Tamil → Kannada']) {
    await tap(radio(direction));
    expect(screen.queryByText(/\p{Script=Kannada}/u)).not.toBeOnTheScreen();
    expect(screen.queryByLabelText(/\p{Script=Kannada}/u)).not.toBeOnTheScreen();
  }
});

test('a right answer pulses, shows its tick and moves on by itself', async () => {
  const device = await open('/quiz', TEN_DUE);
  const { asked, right } = question();
  await tap(right);
  expect(device.pulses).toEqual([true]);
  expect(letterOn(button(/right answer$/))).toBe(asked);
  await wait(device, PAUSE_MS);
  expect(question().asked).not.toBe(asked);
  expect(announcements()).toEqual([
    'Question 1 of 10',
    `Right: ${asked.label}`,
    'Question 2 of 10',
  ]);
});

test('a right answer on a card that is not due is only logged', async () => {
  const cards = cardsFor(LETTERS, { dueAt: NOW + DAY_MS });
  const device = await open('/quiz', { cards });
  const { asked, right } = question();
  await tap(right);
  expect(await stored(device)).toMatchObject({ cards, log: [[asked.phonemeId, 3, 1, NOW]] });
});

test('a wrong answer pulses and applies Again', async () => {
  const device = await open('/quiz', TEN_DUE);
  const { asked, wrong } = question();
  await tap(wrong);
  expect(device.pulses).toEqual([false]);
  expect((await stored(device)).cards).toMatchObject({
    [asked.phonemeId]: { lapses: 1, dueAt: NOW + 10 * MINUTE_MS },
  });
});

test('a wrong answer shows both letters, and waits for Next', async () => {
  const device = await open('/quiz', TEN_DUE);
  const { asked, wrong } = question();
  const chosen = letterOn(wrong);
  await tap(wrong);
  await wait(device, MINUTE_MS);
  expect(letterOn(button(/wrong answer$/))).toBe(chosen);
  expect(screen.getByText(asked.text)).toBeOnTheScreen();
  expect(screen.getByText(chosen.text)).toBeOnTheScreen();
  expect(announcements().at(-1)).toBe(`No, it is ${asked.label}. You picked ${chosen.label}.`);
  await tap(button('Next'));
  expect(question().asked).not.toBe(asked);
});

test('a question takes one answer, from a double tap or a later one', async () => {
  const device = await open('/quiz', TEN_DUE);
  const { right, wrong } = question();
  await doubleTap(wrong);
  await tap(right);
  expect(device.pulses).toEqual([false]);
  expect((await stored(device)).log).toHaveLength(1);
});

test('a failed write says so, and leaves the question open', async () => {
  const device = await open('/quiz', TEN_DUE);
  device.storage.writesLeft = 0;
  await tap(question().right);
  expect(screen.getByText(WRITE_FAILED)).toBeOnTheScreen();
  expect(screen.getByText('0 / 10')).toBeOnTheScreen();
  expect(device.pulses).toEqual([]);
});

test('leaving midway keeps the answers given', async () => {
  await open('/quiz', TEN_DUE);
  await tap(question().right);
  await tap(button('Close'));
  expect(screen.getByTestId('due-count')).toHaveTextContent('9');
});

test('the results list the letters missed, each opening its page', async () => {
  const device = await open('/quiz', TEN_DUE);
  const { asked: missed, wrong } = question();
  await tap(wrong);
  await tap(button('Next'));
  for (let left = 9; left > 0; left -= 1) {
    await tap(question().right);
    await wait(device, PAUSE_MS);
  }
  expect(heading('9 of 10 right')).toBeOnTheScreen();
  expect(announcements().at(-1)).toBe('The round is over. You got 9 out of 10.');
  await tap(button(missed.text));
  expect(screen.getByTestId('letter-glyph')).toHaveTextContent(missed.text);
});

test('a fresh install can play a round, and another the same way round', async () => {
  const device = await open('/quiz');
  expect(screen.getByText(/first ten letters. Review teaches them/)).toBeOnTheScreen();
  await tap(radio('Tamil → Kannada'));
  for (let left = 10; left > 0; left -= 1) {
    await tap(question().right);
    await wait(device, PAUSE_MS);
  }
  expect(screen.getByText('A perfect round')).toBeOnTheScreen();
  await tap(button('Another round'));
  expect(screen.getByText('0 / 10')).toBeOnTheScreen();
  expect(radio('Tamil → Kannada')).toBeChecked();
  expect(device.stats.batches).toMatchObject([{ events: [{ name: 'quiz_finished' }] }]);
});
