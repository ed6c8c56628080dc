import { screen } from '@testing-library/react-native';

import { announcements, open, wait } from '../../../test/app';
import { button, heading, tap } from '../../../test/controls';
import { cardsFor, DEVANAGARI_GURMUKHI, MINUTE_MS, NOW, stored } from '../../../test/learner';
import { answerCards, cardFront } from '../../../test/review';

const due = (...letters: string[]) => ({ cards: cardsFor(letters), newPerDay: 0 });

describe('new letters', () => {
  test('are met beside their counterparts, ungraded, then asked in another order', async () => {
    const device = await open('/review', { newPerDay: 2 });
    expect(screen.getByText('New letter · 1 of 2')).toBeOnTheScreen();
    expect(screen.getByTestId('meet-glyph')).toHaveTextContent('ಮ');
    expect(screen.getByText('ம')).toBeOnTheScreen();
    await tap(button('Continue'));
    await tap(button('Continue'));
    expect(cardFront()).toHaveTextContent('ನ');
    expect((await stored(device)).log).toEqual([]);
  });

  test('a sign comes on a known consonant, with the word that it unlocks', async () => {
    const cards = cardsFor(['ma', 'na'], { dueAt: NOW + MINUTE_MS });
    await open('/review', { cards, newPerDay: 1 });
    expect(screen.getByTestId('meet-glyph')).toHaveTextContent(/^(ಮೆ|ನೆ)$/);
    expect(screen.getByText('ಮನೆ')).toBeOnTheScreen();
    await tap(button('Continue'));
    await answerCards('Good');
    expect(heading('1 more word you can read')).toBeOnTheScreen();
    expect(screen.getByText('ಮನೆ')).toBeOnTheScreen();
  });

  test('a false friend is pointed out when it is met, and on its back', async () => {
    const warning = 'It looks like your म ma, but it is sa.';
    const cards = cardsFor(['sa'], { taught: false });
    await open('/review', { courses: [DEVANAGARI_GURMUKHI], cards, newPerDay: 0 });
    expect(screen.getByText(warning)).toBeOnTheScreen();
    await tap(button('Continue'));
    expect(screen.queryByText(warning)).not.toBeOnTheScreen();
    await tap(button('Show answer'));
    expect(screen.getByText(warning)).toBeOnTheScreen();
  });
});

describe('a card', () => {
  test('flips on a tap to its counterpart, note, look-alikes and speaker', async () => {
    const device = await open('/review', due('ba'));
    await tap(button('Kannada card. Turn it over'));
    expect(screen.getByTestId('card-answer')).toHaveTextContent('ப');
    expect(screen.getByText(/^Tamil writes both pa and ba as ப/)).toBeOnTheScreen();
    expect(screen.getByText('ವ')).toBeOnTheScreen();
    expect(screen.getByText('வ')).toBeOnTheScreen();
    await tap(button('Listen'));
    expect(device.speech.spoken).toMatchObject([{ text: 'ಬ' }]);
  });

  test('gives a screen reader nothing that would say the answer before the reveal', async () => {
    const giveaway = /ಮ|ம|\bma\b/;
    await open('/review', due('ma'));
    expect(cardFront()).toHaveTextContent('ಮ');
    expect(screen.queryByText(giveaway)).not.toBeOnTheScreen();
    expect(screen.queryByLabelText(giveaway)).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Listen|Good/ })).not.toBeOnTheScreen();
    expect(announcements()).toEqual(['Card 1 of 1']);
  });

  test('shows a sign’s look-alikes on the same consonant as the sign', async () => {
    const cards = { ...cardsFor(['ma'], { dueAt: NOW + MINUTE_MS }), ...cardsFor(['sign-ii']) };
    await open('/review', { cards, newPerDay: 0 });
    expect(cardFront()).toHaveTextContent('ಮೀ');
    await tap(button('Show answer'));
    expect(screen.getByText('ಮಿ')).toBeOnTheScreen();
  });

  test('hides the prerendered answer of the next card after a grade', async () => {
    await open('/review', due('ma', 'ka'));
    await answerCards('Good');
    expect(cardFront()).toHaveTextContent('ಕ');
    const answer = screen.getByTestId('card-answer', { includeHiddenElements: true });
    expect(answer).toHaveTextContent('க');
    expect(answer).not.toBeVisible();
  });

  test('keeps prerendered controls out of the keyboard focus order', async () => {
    await open('/review', due('ma'));
    const speaker = screen.getByLabelText('Listen', { includeHiddenElements: true });
    expect(speaker).toHaveProp('focusable', false);
    await tap(button('Show answer'));
    expect(speaker).toHaveProp('focusable', true);
  });

  test('is announced when it is met, asked and revealed, and so is the summary', async () => {
    await open('/review', { newPerDay: 1 });
    await tap(button('Continue'));
    await answerCards('Good');
    expect(announcements()).toEqual([
      'New letter: ma',
      'Card 1 of 1',
      'Answer: ma',
      'Review complete. 1 reviewed, 100% correct.',
    ]);
  });
});

describe('a second look', () => {
  test('follows a miss, and changes no schedule, log or count', async () => {
    const device = await open('/review', due('ma', 'na'));
    await answerCards('Again', 'Good');
    expect(screen.getByText('Second look')).toBeOnTheScreen();
    expect(cardFront()).toHaveTextContent('ಮ');
    const { cards, log } = await stored(device);
    await answerCards('Got it');
    expect(await stored(device)).toMatchObject({ cards, log });
    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  test('comes at most twice', async () => {
    await open('/review', due('ma'));
    await answerCards('Again', 'Not yet', 'Not yet');
    expect(heading('Review complete')).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  test('says when a missed letter returns, and opens its page', async () => {
    await open('/review', due('ma'));
    await answerCards('Again', 'Got it');
    expect(screen.getByText('Next card in 10 minutes')).toBeOnTheScreen();
    await tap(button('ಮ'));
    expect(screen.getByTestId('letter-glyph')).toHaveTextContent('ಮ');
  });

  test('Done leads Home, and the sitting is reported once', async () => {
    const device = await open('/review', due('ma'));
    await answerCards('Good');
    await tap(button('Done'));
    expect(heading('All caught up')).toBeOnTheScreen();
    expect(screen.getByTestId('due-count')).toHaveTextContent('0');
    expect(device.stats.batches).toMatchObject([
      { events: [{ name: 'review_finished', props: { answered: 1, correct: 1, introduced: 0 } }] },
    ]);
  });
});

describe('with nothing to review', () => {
  const waiting = { cards: cardsFor(['ma'], { dueAt: NOW + 10 * MINUTE_MS }), newPerDay: 0 };

  test('says when the next card is due, and offers a quiz', async () => {
    await open('/review', waiting);
    expect(heading('All caught up')).toBeOnTheScreen();
    expect(screen.getByText('Next card in 10 minutes')).toBeOnTheScreen();
    await tap(button('Take a quiz'));
    expect(screen.getByTestId('quiz-prompt')).toBeOnTheScreen();
  });

  test('stops saying All caught up once a card falls due', async () => {
    const device = await open('/review', waiting);
    await wait(device, 10 * MINUTE_MS);
    expect(screen.queryByText('All caught up')).not.toBeOnTheScreen();
  });

  test('offers to resume new letters that are paused', async () => {
    await open('/review', { newPerDay: 0 });
    expect(heading('Nothing to review')).toBeOnTheScreen();
    await tap(button('Resume new letters'));
    expect(heading('Settings')).toBeOnTheScreen();
  });
});
