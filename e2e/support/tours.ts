import type { Locator } from '@playwright/test';

import type { ScriptPair } from '@/learning/card';
import { PROFILE_KEY } from '@/store/keys';

import type { App } from './app';
import { activeDeckKey, cutShort, learner, learnerWithDue, TAMIL_TO_TELUGU } from './learners';
import { finishQuiz, finishReview, meetLetters, QUIZ_LETTERS, readQuestion } from './practice';

const LONGEST_NAMES: ScriptPair = { knownScript: 'deva', targetScript: 'mlym' };

/** Called at each stop, with the control that the learner is most likely to want there. */
export type Look = (state: string, mainAction: Locator) => Promise<void>;

/** Between them, these walks stop at every screen in each of its main states. */
export const TOURS: Record<string, (app: App, look: Look) => Promise<void>> = {
  async 'onboarding and a first review'(app, look) {
    await app.open('/');
    await look('I can read', app.radio(/^Devanagari/));
    await app.tap(app.radio(/^Devanagari/));
    await app.heading('I want to learn').waitFor();
    await look('I want to learn', app.radio(/^Bengali/));
    await app.tap(app.radio(/^Malayalam/));
    await look('Ready to start', app.button('Start'));
    await app.tap(app.button('Start'));
    await look('Home on the first day', app.button('Review'));
    await app.tap(app.button('Review'));
    await look('A new letter', app.button('Continue'));
    await meetLetters(app);
    await look('A card’s front', app.button('Show answer'));
    await finishReview(app);
    await look('The summary with unlocked words', app.button('Done'));
  },

  async 'a review to its end'(app, look) {
    await app.open('/review', await learnerWithDue(['kha']));
    await app.press('Space');
    await look('A card’s back', app.button(/^Good/));
    await app.press('1', 'Space');
    await look('A second look', app.button('Got it'));
    await app.press('3');
    await look('The summary', app.button('Done'));
    await app.tap(app.button('Done'));
    await look('Home, caught up and paused', app.heading('All caught up'));
    await app.tap(app.button('Review'));
    await look('Nothing to review', app.button('Take a quiz'));
  },

  async 'the quiz and reading aloud'(app, look) {
    await app.open('/quiz', await learnerWithDue(QUIZ_LETTERS));
    await finishQuiz(app);
    await look('The results', app.button('Done'));
    await app.tap(app.button('Another round'));
    await look('A question', app.testId('quiz-option').last());
    await app.press(String(1 + (await readQuestion(app)).wrong));
    await look('A wrong answer', app.button('Next'));
    await app.tap(app.radio('Tamil → Kannada'));
    await look('A question the other way round', app.button('Option 4'));
    await app.tap(app.button('Close'), app.button(/^Read aloud/), app.radio('Words'));
    await look('Words still locked', app.button('Check'));
  },

  async 'a course two weeks in'(app, look) {
    await app.open('/', await learner({ pair: LONGEST_NAMES, days: 14 }));
    await look('Home with cards due', app.button('Review'));
    await app.tap(app.button(/^Read aloud/), app.radio('Words'), app.button('Check'));
    await app.tap(app.radio('Got it'));
    await look('A word, checked', app.button('Next'));
    await app.tap(app.button('Back'), app.button(/^Progress/));
    await look('Progress', app.text(/letters met$/));
    await app.tap(app.button('Back'), app.button(/^Chart/));
    await app.heading(/^Marks/).waitFor();
    await look('Chart', app.role('tab', 'Marks'));
    await app.tap(app.button(/^ഴ, zha/));
    await app.heading('In words').waitFor();
    await look('Letter Detail', app.button('Listen'));
  },

  async 'courses and settings'(app, look) {
    await app.open(
      '/courses',
      await learner({ pair: LONGEST_NAMES, otherPairs: [TAMIL_TO_TELUGU] }),
    );
    await look('Courses', app.button('Add a course'));
    await app.tap(app.button('Delete Devanagari → Malayalam'));
    await look('A confirmation', app.button('Cancel'));
    await app.tap(app.button('Cancel'), app.button('Add a course'), app.radio(/^Tamil/));
    await app.text('Already added').waitFor();
    await look('Adding a course', app.radio(/^Devanagari/));
    await app.tap(app.radio(/^Devanagari/), app.button('Settings'));
    await look('Settings', app.button('Increase new cards per day'));
    await app.tap(app.button(/^Reset progress/), app.button('Reset'));
    await app.text('Progress is reset.').waitFor();
    await look('A toast', app.button('Back'));
  },

  async 'things going wrong'(app, look) {
    const stored = await learner({ pair: LONGEST_NAMES });
    async function reopenWithDamaged(key: string) {
      const damaged = { [key]: cutShort(stored[key]!) };
      await app.page.evaluate((values) => void Object.assign(localStorage, values), damaged);
      await app.open('/');
    }

    await app.open('/letter/omega', stored);
    await look('An unknown letter', app.button('Back'));
    await reopenWithDamaged(activeDeckKey(stored));
    await look('A damaged course', app.button('Switch course'));
    await reopenWithDamaged(PROFILE_KEY);
    await look('Damaged settings', app.button('Try again'));
  },
};
