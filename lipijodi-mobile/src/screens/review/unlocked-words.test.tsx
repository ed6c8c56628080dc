import { screen } from '@testing-library/react-native';

import { open } from '../../../test/app';
import { button, radio, tap } from '../../../test/controls';
import { cardsFor, MINUTE_MS, NOW } from '../../../test/learner';
import { answerCards } from '../../../test/review';

/** Opens a review whose only card is the vowel sign that unlocks ಮನೆ and ಕೆರೆ. */
function openReview() {
  const cards = cardsFor(['ma', 'na', 'ka', 'ra'], { dueAt: NOW + MINUTE_MS });
  return open('/review', { cards, newPerDay: 1 });
}

async function openSummary() {
  const device = await openReview();
  await tap(button('Continue'));
  await answerCards('Good');
  return device;
}

test('speaks the word shown with a new letter', async () => {
  const device = await openReview();
  await tap(button('Listen to ಮನೆ'));
  expect(device.speech.spoken).toMatchObject([{ text: 'ಮನೆ' }]);
});

test('preselects the first word in the summary', async () => {
  await openSummary();
  expect(radio('ಮನೆ')).toBeChecked();
});

test('shows the meaning of a word selected in the summary', async () => {
  await openSummary();
  await tap(radio('ಕೆರೆ'));
  expect(screen.getByText('lake')).toBeOnTheScreen();
});

test('speaks a word selected in the summary', async () => {
  const device = await openSummary();
  await tap(radio('ಕೆರೆ'));
  await tap(button('Listen to ಕೆರೆ'));
  expect(device.speech.spoken).toMatchObject([{ text: 'ಕೆರೆ' }]);
});
