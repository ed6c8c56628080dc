import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { followLink, launch, open, WRITE_FAILED } from '../../../test/app';
import { button, heading, radio, statsSwitch, tap } from '../../../test/controls';
import { cardsFor, DEVANAGARI_GURMUKHI, stored, TAMIL_KANNADA } from '../../../test/learner';
import { answerCards } from '../../../test/review';

const cards = cardsFor(['na', 'ra']);
const TWO_COURSES = { courses: [TAMIL_KANNADA, DEVANAGARI_GURMUKHI], cards };
const A_KANNADA_KEY = expect.stringContaining('taml-knda');

async function deleteKannada() {
  await tap(button('Delete Tamil → Kannada'));
  await tap(button('Delete'));
}

test('lists each course with what it has waiting', async () => {
  await open('/courses', TWO_COURSES);
  expect(button('Tamil → Kannada')).toHaveTextContent(/Active · 2 due$/);
  expect(button('Devanagari → Gurmukhi')).toHaveTextContent(/Gurmukhi10 new$/);
});

test('choosing a course opens its Home, now and at the next launch', async () => {
  const device = await open('/courses', TWO_COURSES);
  await tap(button('Devanagari → Gurmukhi'));
  expect(screen.getByTestId('due-count')).toHaveTextContent('0');
  await launch(device);
  expect(button('Devanagari → Gurmukhi, switch course')).toBeOnTheScreen();
});

test.each([
  ['switch', '/courses', () => tap(button('Devanagari → Gurmukhi'))],
  ['add', '/add-course?known=taml', () => tap(radio('Telugu'))],
  ['delete', '/courses', deleteKannada],
])('a failure to %s a course says so, and changes nothing', async (_, url, attempt) => {
  const device = await open(url, TWO_COURSES);
  device.storage.writesLeft = 0;
  await attempt();
  expect(screen.getByText(WRITE_FAILED)).toBeOnTheScreen();
  await tap(button('Back'));
  expect(button('Tamil → Kannada, switch course')).toBeOnTheScreen();
});

describe('adding a course', () => {
  test('takes two choices, and opens its Home with nothing behind it', async () => {
    await open('/courses', { cards });
    await tap(button('Add a course'));
    await tap(radio('Tamil'));
    await tap(radio('Telugu'));
    expect(button('Tamil → Telugu, switch course')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  test('does not allow a pair that exists', async () => {
    await open('/add-course?known=taml');
    expect(radio(/^Kannada, .*Already added$/)).toBeDisabled();
  });
});

describe('deleting a course', () => {
  test('says what is lost first, and Cancel keeps it', async () => {
    const device = await open('/courses', { cards });
    await tap(button('Delete Tamil → Kannada'));
    expect(screen.getByText(/review history will be lost/)).toBeOnTheScreen();
    await tap(button('Cancel'));
    expect(screen.queryByText('Delete Tamil → Kannada?')).not.toBeOnTheScreen();
    expect((await stored(device)).cards).toEqual(cards);
  });

  test('removes its cards and activates the next', async () => {
    const device = await open('/courses', TWO_COURSES);
    expect([...device.storage.values.keys()]).toContainEqual(A_KANNADA_KEY);
    await deleteKannada();
    expect(button('Devanagari → Gurmukhi')).toHaveTextContent(/Active/);
    expect([...device.storage.values.keys()]).not.toContainEqual(A_KANNADA_KEY);
  });

  test('reopens onboarding after the last, where statistics that were off stay off', async () => {
    const device = await open('/courses', { cards, statsEnabled: false, newPerDay: 4 });
    await deleteKannada();
    expect(router.canGoBack()).toBe(false);
    await tap(radio('Tamil'));
    await tap(radio('Kannada'));
    expect(statsSwitch()).not.toBeChecked();
    await tap(button('Start'));
    expect(screen.getByTestId('due-count')).toHaveTextContent('0');
    expect(screen.getByTestId('new-count')).toHaveTextContent('4');
    expect(device.stats.batches).toEqual([]);
  });
});

describe('a screen left in the back stack', () => {
  test('Review moves to the next course, and does not bring the deleted one back', async () => {
    const device = await open('/review', TWO_COURSES);
    await answerCards('Good');
    await followLink('/courses');
    await deleteKannada();
    await tap(button('Back'));
    expect(screen.getByTestId('meet-glyph')).toHaveTextContent('ਕ');
    expect(button('Undo')).toBeDisabled();
    expect([...device.storage.values.keys()]).not.toContainEqual(A_KANNADA_KEY);
  });

  test.each([
    ['/quiz', 'quiz-prompt'],
    ['/read-aloud', 'read-item'],
    ['/letter/kha', 'letter-glyph'],
  ])('%s shows the next course once its own is deleted', async (url, testId) => {
    await open(url, TWO_COURSES);
    await followLink('/courses');
    await deleteKannada();
    await tap(button('Back'));
    expect(screen.getByTestId(testId)).toHaveTextContent(/^\p{Script=Gurmukhi}+$/u);
  });

  test('is closed when the last course is deleted', async () => {
    await open('/review', { cards });
    await answerCards('Good');
    await followLink('/courses');
    await deleteKannada();
    expect(heading('I can read')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  test('Review starts afresh once its course is reset', async () => {
    await open('/review', { cards });
    await answerCards('Good');
    await followLink('/settings');
    await tap(button('Reset progress'));
    await tap(button('Reset'));
    await tap(button('Back'));
    expect(screen.getByTestId('meet-glyph')).toHaveTextContent('ಮ');
    expect(button('Undo')).toBeDisabled();
  });
});
