import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import HomeScreen from '@/screens/home/home-screen';

import { followLink, launch, open, settle, WRITE_FAILED } from '../../../test/app';
import { button, doubleTap, heading, tap } from '../../../test/controls';
import { cardsFor, DAY_MS, deviceOf, MINUTE_MS, NOW, stored } from '../../../test/learner';
import { answerCards, cardFront } from '../../../test/review';

const TWO_DUE = { cards: cardsFor(['ma', 'na']), newPerDay: 0 };

const swipe = (translationX: number, state: State = State.END) =>
  settle(() =>
    fireGestureHandler(getByGestureTestId('card-swipe'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state, translationX },
    ]),
  );

test.each([
  ['Again', '10 min', 10 * MINUTE_MS],
  ['Hard', '12 days', 12 * DAY_MS],
  ['Good', '25 days', 25 * DAY_MS],
  ['Easy', '33 days', 32.5 * DAY_MS],
])('%s on a 10-day card promises %s, and stores that', async (grade, interval, waitMs) => {
  const device = await open('/review', TWO_DUE);
  await tap(button('Show answer'));
  expect(button(grade)).toHaveTextContent(grade + interval);
  await tap(button(grade));
  expect((await stored(device)).cards).toMatchObject({ ma: { dueAt: NOW + waitMs } });
  expect(cardFront()).toHaveTextContent('ನ');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 1, max: 2 });
});

test('leaving midway keeps the grades given', async () => {
  await open('/review', TWO_DUE);
  await answerCards('Good');
  await tap(button('Close'));
  expect(screen.getByTestId('due-count')).toHaveTextContent('1');
  await tap(button('Review'));
  expect(cardFront()).toHaveTextContent('ನ');
});

test('a failed write says so, and the same card can be graded again', async () => {
  const device = await open('/review', TWO_DUE);
  device.storage.writesLeft = 0;
  await answerCards('Good');
  expect(screen.getByText(WRITE_FAILED)).toBeOnTheScreen();
  expect(screen.getByTestId('card-answer')).toHaveTextContent('ம');
  device.storage.writesLeft = Infinity;
  await tap(button('Good'));
  expect((await stored(device)).log).toEqual([['ma', 3, 0, NOW]]);
});

test('a grade re-renders no hidden screen', async () => {
  const onRender = jest.fn();
  const WatchedHome = () => (
    <Profiler id="home" onRender={onRender}>
      <HomeScreen />
    </Profiler>
  );
  await launch(await deviceOf(TWO_DUE), '/', { '(main)/index': WatchedHome });
  await followLink('/review');
  onRender.mockClear();
  await answerCards('Good', 'Good');
  expect(onRender).not.toHaveBeenCalled();
  await tap(button('Done'));
  expect(onRender).toHaveBeenCalled();
});

describe('a swipe', () => {
  test.each([
    ['right is Good', 120, 3],
    ['left is Again', -120, 1],
  ])('to the %s', async (_, distancePx, grade) => {
    const device = await open('/review', TWO_DUE);
    await tap(button('Show answer'));
    await swipe(distancePx);
    expect((await stored(device)).log).toEqual([['ma', grade, 0, NOW]]);
    expect(cardFront()).toHaveTextContent('ನ');
  });

  test('grades nothing if it is short, or the system cancels it', async () => {
    const device = await open('/review', TWO_DUE);
    await tap(button('Show answer'));
    await swipe(40);
    await swipe(120, State.CANCELLED);
    expect((await stored(device)).log).toEqual([]);
  });
});

describe('a double tap', () => {
  test('does not grade the card that it has just revealed', async () => {
    const device = await open('/review', TWO_DUE);
    await doubleTap(button('Show answer'), () => button('Good'));
    expect((await stored(device)).log).toEqual([]);
  });

  test('on a grade does not reveal the next card', async () => {
    await open('/review', TWO_DUE);
    await tap(button('Show answer'));
    await doubleTap(button('Good'), () => button('Show answer'));
    expect(screen.queryByTestId('card-answer')).not.toBeOnTheScreen();
  });

  test('grades once however slow the write is', async () => {
    const device = await open('/review', TWO_DUE);
    const { setItem } = device.storage;
    const disk = new Promise((resolve) => setTimeout(resolve, 3000));
    device.storage.setItem = (key, value) => disk.then(() => setItem(key, value));
    await answerCards('Good');
    await tap(button('Again'));
    await settle(() => jest.advanceTimersByTime(3000));
    expect((await stored(device)).log).toEqual([['ma', 3, 0, NOW]]);
  });

  test('is not mistaken for a quick tap somewhere else', async () => {
    await open('/review', TWO_DUE);
    await tap(button('Show answer'));
    await tap(button('Easy'), { afterMs: 150, awayPx: 130 });
    expect(cardFront()).toHaveTextContent('ನ');
  });
});

describe('undo', () => {
  test('takes the grades back one by one, from the summary too', async () => {
    const device = await open('/review', TWO_DUE);
    await answerCards('Good', 'Easy');
    expect(heading('Review complete')).toBeOnTheScreen();
    await tap(button('Undo'));
    expect(cardFront()).toHaveTextContent('ನ');
    await tap(button('Undo'));
    expect(cardFront()).toHaveTextContent('ಮ');
    expect(button('Undo')).toBeDisabled();
    expect(await stored(device)).toMatchObject({ cards: TWO_DUE.cards, log: [] });
  });

  test('gives a new letter its place in the daily limit back', async () => {
    await open('/review', { newPerDay: 1 });
    await tap(button('Continue'));
    await answerCards('Good');
    await tap(button('Undo'));
    await tap(button('Close'));
    expect(screen.getByTestId('new-count')).toHaveTextContent('1');
  });

  test('keeps the grade if its write fails', async () => {
    const device = await open('/review', TWO_DUE);
    await answerCards('Good');
    device.storage.writesLeft = 0;
    await tap(button('Undo'));
    expect(screen.getByText(WRITE_FAILED)).toBeOnTheScreen();
    expect(cardFront()).toHaveTextContent('ನ');
  });

  test('is refused for a card that has been graded again since', async () => {
    const device = await open('/review', TWO_DUE);
    await answerCards('Again');
    device.clock.time += 10 * MINUTE_MS;
    await followLink('/review');
    await answerCards('Good');
    await tap(button('Close'));
    await tap(button('Undo'));
    expect(screen.getByText(/^That card has changed since/)).toBeOnTheScreen();
    expect((await stored(device)).log).toHaveLength(2);
  });
});
