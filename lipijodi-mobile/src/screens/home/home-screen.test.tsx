import { screen } from '@testing-library/react-native';

import { open, settle, wait } from '../../../test/app';
import { button, heading, tap, textOf } from '../../../test/controls';
import { cardsFor, DAY_MS, HOUR_MS, KANNADA_LETTERS, MINUTE_MS, NOW } from '../../../test/learner';
import { answerCards, cardFront } from '../../../test/review';

const counts = () =>
  ['due', 'new'].map((name) => `${textOf(screen.getByTestId(`${name}-count`))} ${name}`).join(', ');

test('a new course has ten new letters, and no next card or word to show', async () => {
  await open('/');
  expect(counts()).toBe('0 due, 10 new');
  expect(screen.getByText('About 2 minutes')).toBeOnTheScreen();
  expect(heading('Up next')).toBeOnTheScreen();
  expect(screen.queryByText(/All caught up|You can read this now/)).not.toBeOnTheScreen();
});

test.each([
  ['Quiz', 'progressbar', 'Quiz'],
  ['Read aloud', 'heading', 'Read aloud'],
  ['Chart', 'heading', 'Chart'],
  ['Progress', 'heading', 'Progress'],
  ['Settings', 'heading', 'Settings'],
  ['Tamil → Kannada, switch course', 'heading', 'Courses'],
])('"%s" opens its screen, which has a way back', async (label, role, name) => {
  await open('/');
  await tap(button(label));
  expect(screen.getByRole(role, { name })).toBeOnTheScreen();
  await tap(button(/^(Back|Close)$/));
  expect(heading('Today')).toBeOnTheScreen();
});

describe('the counts', () => {
  test('follow the clock while Home is open', async () => {
    const device = await open('/', { cards: cardsFor(['ma'], { dueAt: NOW + 10 * MINUTE_MS }) });
    await wait(device, 9 * MINUTE_MS);
    expect(screen.getByText('All caught up · Next card in 1 minute')).toBeOnTheScreen();
    await wait(device, MINUTE_MS);
    expect(counts()).toBe('1 due, 10 new');
    expect(screen.queryByText(/All caught up/)).not.toBeOnTheScreen();
  });

  test('allow new letters again at midnight', async () => {
    const cards = cardsFor(['ma', 'na'], { startedAt: NOW, dueAt: NOW + 3 * DAY_MS });
    const device = await open('/', { cards, newPerDay: 2 });
    device.clock.time = new Date(NOW).setHours(23, 58);
    await wait(device, MINUTE_MS);
    expect(counts()).toBe('0 due, 0 new');
    await wait(device, MINUTE_MS);
    expect(counts()).toBe('0 due, 2 new');
  });

  test('catch up at once on return from the background', async () => {
    const device = await open('/', { cards: cardsFor(['ma', 'na'], { dueAt: NOW + DAY_MS }) });
    device.clock.time += DAY_MS;
    await settle(device.onForeground.fire);
    expect(counts()).toBe('2 due, 10 new');
  });

  test('catch up at once on return from another screen', async () => {
    const device = await open('/', { cards: cardsFor(['ma'], { dueAt: NOW + MINUTE_MS }) });
    await tap(button('Review'));
    await wait(device, MINUTE_MS);
    await tap(button('Close'));
    expect(counts()).toBe('1 due, 10 new');
  });

  test('show 0 new when the limit is below what was started today', async () => {
    await open('/', { cards: cardsFor(['ma', 'na', 'ra'], { startedAt: NOW }), newPerDay: 1 });
    expect(counts()).toBe('3 due, 0 new');
  });
});

test('All caught up is the headline when nothing is left, with the next due time', async () => {
  await open('/', { cards: cardsFor(KANNADA_LETTERS, { dueAt: NOW + DAY_MS }) });
  expect(heading('All caught up')).toBeOnTheScreen();
  expect(screen.getByText('Next card tomorrow at 9:00 am')).toBeOnTheScreen();
  expect(counts()).toBe('0 due, 0 new');
  expect(button('Review')).toBeOnTheScreen();
});

test('cards due later today can be reviewed early, but not one in its short wait', async () => {
  const cards = {
    ...cardsFor(['ma'], { dueAt: NOW + 14 * HOUR_MS }),
    ...cardsFor(['na'], { dueAt: NOW + 10 * MINUTE_MS, intervalDays: 0, state: 'relearning' }),
  };
  await open('/', { cards });
  await tap(button('Review 1 early'));
  expect(cardFront()).toHaveTextContent('ಮ');
  await answerCards('Good');
  expect(heading('Review complete')).toBeOnTheScreen();
});

test('a limit of 0 says that new letters are paused, and links to Settings', async () => {
  await open('/', { newPerDay: 0 });
  await tap(button(/^New letters are paused/));
  await tap(button('Increase new cards per day'));
  await tap(button('Back'));
  expect(counts()).toBe('0 due, 1 new');
  expect(screen.queryByText(/paused/)).not.toBeOnTheScreen();
});

test('a word that the learner can read keeps its reading back until asked', async () => {
  await open('/', { cards: cardsFor(['ma', 'ra']) });
  expect(screen.getByText('ಮರ')).toBeOnTheScreen();
  expect(screen.queryByText(/மர|tree/)).not.toBeOnTheScreen();
  await tap(button('Show'));
  expect(screen.getByText('மர')).toBeOnTheScreen();
  expect(screen.getByText('tree')).toBeOnTheScreen();
});

test('the word card explains a disabled speaker', async () => {
  await open('/', { cards: cardsFor(['ma', 'ra']), voices: [] });
  await tap(button('Show'));
  expect(screen.getByText('No voice for this language on your device')).toBeOnTheScreen();
});
