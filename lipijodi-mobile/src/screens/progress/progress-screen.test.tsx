import { screen } from '@testing-library/react-native';
import { comparison } from 'lipijodi-content';

import { open, settle } from '../../../test/app';
import { button, tap, textOf } from '../../../test/controls';
import { cardsFor, DAY_MS, HOUR_MS, KANNADA_LETTERS, NOW } from '../../../test/learner';
import { answerCards } from '../../../test/review';

const cards = {
  ...cardsFor(['ma'], { intervalDays: 21, dueAt: NOW + 21 * DAY_MS }),
  ...cardsFor(['ra', 'kha'], { dueAt: NOW + DAY_MS }),
  ...cardsFor(['jha'], { state: 'learning', intervalDays: 1, dueAt: NOW + HOUR_MS }),
};

const totals = () => screen.getAllByTestId(/^total-/).map(textOf);

test('a new course has one cell for each letter, in chart order, none started', async () => {
  await open('/progress');
  expect(screen.getAllByLabelText(/: Not started$/).map(textOf)).toEqual(
    comparison('taml', 'knda').map(({ face }) => face.text),
  );
});

test('totals the states, the cards due today and the words that can be read', async () => {
  await open('/progress', { cards });
  const unmet = KANNADA_LETTERS.length - 4;
  expect(totals()).toEqual(['1Mastered', '2Young', '1Learning', `${unmet}Not started`]);
  expect(screen.getByText('1 due today')).toBeOnTheScreen();
  const words = screen.getByRole('progressbar', { name: 'Words you can read' });
  expect(words).toHaveAccessibilityValue({ now: 1 });
});

test('a cell tells its letter and state, and opens its page', async () => {
  await open('/progress', { cards });
  await tap(button('ಝ, jha: Learning, due today'));
  expect(screen.getByTestId('letter-glyph')).toHaveTextContent('ಝ');
});

test('tomorrow’s cards become due today after midnight', async () => {
  const device = await open('/progress', { cards });
  device.clock.time = new Date(NOW).setHours(24);
  await settle(device.onForeground.fire);
  expect(screen.getAllByLabelText(/, due today$/).map(textOf)).toEqual(['ಖ', 'ಝ', 'ರ']);
});

test('a 10-day card graded Good shows as mastered', async () => {
  await open('/review', { cards: cardsFor(['ma']), newPerDay: 0 });
  await answerCards('Good');
  await tap(button('Done'));
  await tap(button(/^1 of \d+ mastered$/));
  expect(button('ಮ, ma: Mastered')).toBeOnTheScreen();
});
