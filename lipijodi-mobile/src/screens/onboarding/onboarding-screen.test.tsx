import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { launch, open, WRITE_FAILED } from '../../../test/app';
import { button, doubleTap, heading, radio, statsSwitch, tap } from '../../../test/controls';
import { stored } from '../../../test/learner';

const FRESH_INSTALL = { courses: [] };
const LAST_STEP = '/welcome?known=taml&target=knda';

test('lists eight scripts, each with its own name and its languages', async () => {
  await open('/', FRESH_INSTALL);
  expect(heading('I can read')).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(8);
  expect(radio(/^Devanagari, देवनागरी, Hindi/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
});

test('does not offer the known script as a target', async () => {
  await open('/', FRESH_INSTALL);
  await tap(radio('Tamil'));
  expect(heading('I want to learn')).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(7);
  expect(screen.queryByRole('radio', { name: 'Tamil' })).not.toBeOnTheScreen();
});

test('the first letter is four taps from install', async () => {
  await open('/', FRESH_INSTALL);
  await tap(radio('Tamil'));
  await tap(radio('Kannada'));
  await tap(button('Start'));
  await tap(button('Review'));
  expect(screen.getByTestId('meet-glyph')).toHaveTextContent('ಮ');
});

test('Start opens Home, with no step left behind it', async () => {
  await open('/', FRESH_INSTALL);
  await tap(radio('Tamil'));
  await tap(radio('Kannada'));
  await tap(button('Start'));
  expect(button('Tamil → Kannada, switch course')).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test('Back returns to each step with its choice marked', async () => {
  await open('/', FRESH_INSTALL);
  await tap(radio('Tamil'));
  await tap(radio('Kannada'));
  await tap(button('Back'));
  expect(radio('Kannada')).toBeChecked();
  await tap(button('Back'));
  expect(radio('Tamil')).toBeChecked();
});

test('a double tap does not choose the target too', async () => {
  await open('/', FRESH_INSTALL);
  await doubleTap(radio('Tamil'), () => radio('Telugu'));
  expect(heading('I want to learn')).toBeOnTheScreen();
});

test('statistics are on by default, but nothing is stored or sent before Start', async () => {
  const device = await open(LAST_STEP, FRESH_INSTALL);
  expect(statsSwitch()).toBeChecked();
  expect(device.storage.values.size).toBe(0);
  expect(device.stats.batches).toEqual([]);
  await tap(button('Start'));
  expect(device.stats.batches).toMatchObject([{ events: [{ name: 'course_started' }] }]);
});

test('statistics turned off are stored as off, and nothing is sent', async () => {
  const device = await open(LAST_STEP, FRESH_INSTALL);
  await tap(statsSwitch());
  await tap(button('Start'));
  await launch(device, '/settings');
  expect(statsSwitch()).not.toBeChecked();
  expect(device.stats.batches).toEqual([]);
});

test('a failed Start says so, and can be tried again', async () => {
  const device = await open(LAST_STEP, FRESH_INSTALL);
  device.storage.writesLeft = 0;
  await tap(button('Start'));
  expect(screen.getByText(WRITE_FAILED)).toBeOnTheScreen();
  device.storage.writesLeft = Infinity;
  await tap(button('Start'));
  expect((await stored(device)).courses).toHaveLength(1);
});

test.each([
  ['/welcome?known=latin&target=knda', 'I can read'],
  ['/welcome?known=taml&target=latin', 'I want to learn'],
  ['/welcome?known=taml&target=taml', 'I want to learn'],
  ['/letter/ka', 'I can read'],
  ['/nowhere', 'I can read'],
])('on a fresh install, the link %s leads to "%s"', async (url, step) => {
  await open(url, FRESH_INSTALL);
  expect(heading(step)).toBeOnTheScreen();
});

test('Back from a step opened by a link leads to the first step', async () => {
  await open(LAST_STEP, FRESH_INSTALL);
  await tap(button('Back'));
  expect(heading('I can read')).toBeOnTheScreen();
});

test('a link to onboarding leads Home once there is a course', async () => {
  await open('/welcome?known=deva&target=guru');
  expect(button('Tamil → Kannada, switch course')).toBeOnTheScreen();
});
