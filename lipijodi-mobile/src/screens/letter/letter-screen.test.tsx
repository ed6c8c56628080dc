import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { open, settle, wait } from '../../../test/app';
import { button, heading, tap } from '../../../test/controls';
import { cardsFor, DAY_MS, KANNADA_VOICE, NOW } from '../../../test/learner';

const NO_VOICE = 'No voice for this language on your device';
const TAMIL_VOICE = { id: 'tamil', locale: 'ta-IN', needsNetwork: false };

test('a letter with no counterpart shows the closest one, marked, with a note', async () => {
  await open('/letter/kha');
  expect(screen.getByTestId('letter-glyph')).toHaveTextContent('ಖ');
  expect(screen.getByTestId('letter-match')).toHaveTextContent('க');
  expect(screen.getByText('≈ Closest match')).toBeOnTheScreen();
  expect(screen.getByText(/with a puff of air/)).toBeOnTheScreen();
  expect(screen.getByText('Not started')).toBeOnTheScreen();
});

test('an exact match can have a note, but no marker', async () => {
  await open('/letter/ka', { courses: [{ knownScript: 'deva', targetScript: 'taml' }] });
  expect(screen.getByRole('img', { name: 'is the same as' })).toBeOnTheScreen();
  expect(screen.getByText(/^Also your ग/)).toBeOnTheScreen();
  expect(screen.queryByText(/≈/)).not.toBeOnTheScreen();
});

test('shows the state and due date of its card', async () => {
  const cards = cardsFor(['ma'], { intervalDays: 25, dueAt: NOW + 25 * DAY_MS });
  await open('/letter/ma', { cards });
  expect(screen.getByText('Mastered')).toBeOnTheScreen();
  expect(screen.getByText('Due in 25 days · 1 Feb')).toBeOnTheScreen();
});

test('shows a consonant with vowel signs, joined, and in words that are readable', async () => {
  await open('/letter/ma', { cards: cardsFor(['ma', 'ra']) });
  for (const text of ['ಮಾ', 'மா', 'Joined and special forms', 'ಮರ', 'மர', 'tree'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('labels a joined form with its sound', async () => {
  await open('/letter/rra', { courses: [{ knownScript: 'deva', targetScript: 'mlym' }] });
  expect(screen.getByText('ṯṯa')).toBeOnTheScreen();
});

test('a look-alike opens its own page, and Back returns', async () => {
  await open('/letter/ba');
  await tap(button('ವ'));
  expect(screen.getByTestId('letter-glyph')).toHaveTextContent('ವ');
  await tap(button('Back'));
  expect(screen.getByTestId('letter-glyph')).toHaveTextContent('ಬ');
});

describe('a link to an unknown letter', () => {
  test('says so, with a way back', async () => {
    await open('/letter/constructor');
    expect(heading('No such letter')).toBeOnTheScreen();
    await tap(button('Back'));
    expect(heading('Today')).toBeOnTheScreen();
  });

  test('offers the chart when only other scripts have it', async () => {
    await open('/letter/kha', { courses: [{ knownScript: 'knda', targetScript: 'taml' }] });
    expect(screen.getByText('Tamil has no letter at this link.')).toBeOnTheScreen();
    await tap(button('Open the chart'));
    expect(heading('Chart')).toBeOnTheScreen();
  });
});

describe('the speaker', () => {
  test('says a sign on its consonant, in the target’s voice, at the learner’s rate', async () => {
    const voices = [TAMIL_VOICE, KANNADA_VOICE];
    const device = await open('/letter/sign-i', { voices, speechRate: 0.7 });
    await tap(button('Listen'));
    expect(device.speech.spoken).toMatchObject([{ text: 'ಕಿ', voice: KANNADA_VOICE, rate: 0.7 }]);
    expect(screen.queryByText(NO_VOICE)).not.toBeOnTheScreen();
  });

  test('is disabled without a voice, and says how to install one on this phone', async () => {
    await open('/letter/kha', { voices: [TAMIL_VOICE] });
    expect(button('Listen')).toBeDisabled();
    expect(screen.getByText(NO_VOICE)).toBeOnTheScreen();
    const advice = Platform.OS === 'ios' ? /Spoken Content/ : /Install voice data/;
    expect(screen.getByText(advice)).toBeOnTheScreen();
  });

  test('finds a voice that was installed while the app was in the background', async () => {
    const device = await open('/letter/kha', { voices: [] });
    device.speech.voices = [KANNADA_VOICE];
    await settle(device.onForeground.fire);
    expect(button('Listen')).toBeEnabled();
  });

  test('finds the voices of an engine that was still starting at launch', async () => {
    const device = await open('/letter/kha', { voices: [] });
    device.speech.voices = [KANNADA_VOICE];
    await wait(device, 2000);
    expect(button('Listen')).toBeEnabled();
  });

  test('shows a toast when speech fails', async () => {
    const device = await open('/letter/kha');
    await tap(button('Listen'));
    await settle(device.speech.spoken[0]?.onError);
    expect(screen.getByText(/^Couldn’t play the sound/)).toBeOnTheScreen();
  });
});
