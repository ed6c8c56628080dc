import { screen } from '@testing-library/react-native';
import { pairSyllables, pronounceWord, transliterate, wordsOf } from 'lipijodi-content';

import { announcements, open, WRITE_FAILED } from '../../../test/app';
import { button, doubleTap, radio, tap, textOf } from '../../../test/controls';
import { cardsFor, DEVANAGARI_GURMUKHI, NOW, stored, TAMIL_KANNADA } from '../../../test/learner';

const SIX_MET = { cards: cardsFor(['ma', 'na', 'ra', 'va', 'ga', 'da']) };

const item = () => textOf(screen.getByRole('img', { name: /text to read aloud$/ }));

test('Check reveals, announces and can speak the reading', async () => {
  const device = await open('/read-aloud');
  const reading = transliterate(item(), 'knda', 'taml');
  expect(screen.queryByTestId('read-answer')).not.toBeOnTheScreen();
  await tap(button('Check'));
  expect(screen.getByTestId('read-answer')).toHaveTextContent(reading);
  expect(announcements()).toEqual([`It reads ${reading}`]);
  await tap(button('Listen'));
  expect(device.speech.spoken).toMatchObject([{ text: item() }]);
});

test('Next brings another item, unchecked', async () => {
  await open('/read-aloud');
  const first = item();
  await tap(button('Check'));
  await tap(button('Next'));
  expect(item()).not.toBe(first);
  expect(screen.queryByTestId('read-answer')).not.toBeOnTheScreen();
});

test('a double tap on Check does not skip the reading', async () => {
  await open('/read-aloud');
  await doubleTap(button('Check'), () => button('Next'));
  expect(screen.getByTestId('read-answer')).toBeOnTheScreen();
});

test('a mark is only logged, and once even if the learner changes it', async () => {
  const device = await open('/read-aloud', SIX_MET);
  await tap(button('Check'));
  await tap(radio('Got it'));
  await tap(radio('Missed'));
  expect(radio('Missed')).toBeChecked();
  expect(screen.getByText('0 of 1 right')).toBeOnTheScreen();
  const { cards, log = [] } = await stored(device);
  expect(cards).toEqual(SIX_MET.cards);
  expect(log).toEqual([...item()].map(() => [expect.any(String), 1, 2, NOW]));
});

test('a failed write says so, and leaves the item unmarked', async () => {
  const device = await open('/read-aloud');
  device.storage.writesLeft = 0;
  await tap(button('Check'));
  await tap(radio('Got it'));
  expect(screen.getByText(WRITE_FAILED)).toBeOnTheScreen();
  expect(radio('Got it')).not.toBeChecked();
});

test('a string has three to five syllables, which Check pairs one by one', async () => {
  await open('/read-aloud');
  await tap(radio('Strings'));
  await tap(button('Check'));
  const syllables = pairSyllables(item(), 'knda', 'taml');
  expect([3, 4, 5]).toContain(syllables.length);
  const pairs = syllables.map(({ text, knownText }) => text + knownText).join('');
  expect(screen.root).toHaveTextContent(pairs, { exact: false });
});

test('a word has only letters that are met, and Check gives its meaning', async () => {
  await open('/read-aloud', SIX_MET);
  await tap(radio('Words'));
  const text = item();
  expect(text).toMatch(/^[ಮನರವಗದ]+$/);
  await tap(button('Check'));
  const word = wordsOf('knda').find((candidate) => candidate.text === text)!;
  expect(screen.getByText(word.meaning)).toBeOnTheScreen();
});

test('a word whose spelling would mislead says how it sounds', async () => {
  const cards = cardsFor(wordsOf('taml').flatMap((word) => word.phonemeIds));
  await open('/read-aloud', { courses: [{ knownScript: 'deva', targetScript: 'taml' }], cards });
  const getPronunciation = () => pronounceWord(item(), 'taml', 'deva');
  await tap(radio('Words'));
  await tap(button('Check'));
  for (
    let left = 20;
    left > 0 && getPronunciation() === transliterate(item(), 'taml', 'deva');
    left -= 1
  ) {
    expect(screen.queryByText(/^Sounds like/)).not.toBeOnTheScreen();
    await tap(button('Next'));
    await tap(button('Check'));
  }
  expect(screen.getByText(`Sounds like ${getPronunciation()}`)).toBeOnTheScreen();
});

test('with fewer than five words, Words says so and falls back to strings', async () => {
  await open('/read-aloud', { cards: cardsFor(['ma', 'ra']) });
  await tap(radio('Words'));
  expect(screen.getByText('Learn more letters to unlock words')).toBeOnTheScreen();
  expect(radio('Strings')).toBeChecked();
});

test('Check adds the scripts read in other courses, but never the target', async () => {
  const fromKannada = { knownScript: 'knda', targetScript: 'telu' } as const;
  await open('/read-aloud', { courses: [TAMIL_KANNADA, DEVANAGARI_GURMUKHI, fromKannada] });
  await tap(button('Check'));
  expect(screen.getByTestId('read-also')).toHaveTextContent(transliterate(item(), 'knda', 'deva'));
});
