import { screen } from '@testing-library/react-native';

import { deckKey, PROFILE_KEY } from '@/store/keys';

import { launch, open, WRITE_FAILED } from '../../../test/app';
import { button, heading, statsSwitch, tap } from '../../../test/controls';
import {
  cardsFor,
  DEVANAGARI_GURMUKHI,
  deviceOf,
  stored,
  TAMIL_KANNADA,
} from '../../../test/learner';

const cards = cardsFor(['ma', 'na']);
const CUT_SHORT = '{"version":1,"ca';
const FAULTS = [
  ['cut short', CUT_SHORT, /can’t be read/],
  ['of the wrong shape', '{"version":1,"cards":7}', /can’t be read/],
  ['from a newer version', '{"version":99}', /Update the app/],
] as const;

async function openSpoiled(value: 'course' | 'profile', text: string) {
  const device = await deviceOf({ courses: [TAMIL_KANNADA, DEVANAGARI_GURMUKHI], cards });
  const { values } = device.storage;
  const key = value === 'profile' ? PROFILE_KEY : deckKey((await stored(device)).courses[0]!);
  const intact = values.get(key)!;
  values.set(key, text);
  await launch(device);
  return { device, storedText: () => values.get(key), repair: () => values.set(key, intact) };
}

describe('an unreadable course', () => {
  test.each(FAULTS)('%s is left as it is, and the others work', async (_, text, reason) => {
    const { storedText } = await openSpoiled('course', text);
    expect(heading('This course can’t be opened')).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();
    await tap(button('Switch course'));
    expect(button('Tamil → Kannada')).toHaveTextContent(/Can’t be opened/);
    await tap(button('Devanagari → Gurmukhi'));
    expect(heading('Today')).toBeOnTheScreen();
    expect(storedText()).toBe(text);
  });

  test('can be reset, if the learner confirms it', async () => {
    const { storedText } = await openSpoiled('course', CUT_SHORT);
    await tap(button('Reset progress'));
    expect(storedText()).toBe(CUT_SHORT);
    await tap(button('Reset'));
    expect(screen.getByTestId('new-count')).toHaveTextContent('10');
  });
});

describe('an unreadable profile', () => {
  test.each(FAULTS)('%s is not taken for a fresh install', async (_, text, reason) => {
    const { storedText } = await openSpoiled('profile', text);
    expect(heading('Your settings can’t be opened')).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(storedText()).toBe(text);
  });

  test('can be recovered with its progress, and with statistics off', async () => {
    await openSpoiled('profile', CUT_SHORT);
    await tap(button('Recover my courses'));
    await tap(button('Recover'));
    expect(screen.getByTestId('due-count')).toHaveTextContent('2');
    await tap(button('Settings'));
    expect(statsSwitch()).not.toBeChecked();
  });

  test('says so if the recovery cannot be written', async () => {
    const { device } = await openSpoiled('profile', CUT_SHORT);
    device.storage.writesLeft = 0;
    await tap(button('Recover my courses'));
    await tap(button('Recover'));
    expect(screen.getByText(WRITE_FAILED)).toBeOnTheScreen();
  });
});

test.each(['course', 'profile'] as const)('Try again opens a %s that now reads', async (value) => {
  const { repair } = await openSpoiled(value, CUT_SHORT);
  repair();
  await tap(button('Try again'));
  expect(screen.getByTestId('due-count')).toHaveTextContent('2');
});

describe('a crash', () => {
  const crash = () => {
    throw new Error('A fault in the device');
  };

  // React logs each error that a boundary catches.
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  test('in a screen shows a way Home, and loses nothing', async () => {
    const device = await open('/', { cards });
    device.random = crash;
    await tap(button('Quiz'));
    expect(heading('Something went wrong')).toBeOnTheScreen();
    await tap(button('Back to Home'));
    expect(screen.getByTestId('due-count')).toHaveTextContent('2');
  });

  test('in Home itself can be recovered from', async () => {
    const device = await deviceOf({ cards });
    const { now } = device;
    device.now = crash;
    await launch(device);
    device.now = now;
    await tap(button('Back to Home'));
    expect(screen.getByTestId('due-count')).toHaveTextContent('2');
  });
});
