import type { Locator } from '@playwright/test';

import { learner, learnerWithDue } from './support/learners';
import { finishQuiz, finishReview, QUIZ_LETTERS, readQuestion } from './support/practice';
import { expect, test } from './support/test';

const MAX_TAB_STOPS = 100;

/** Tabs to a control, checks that its focus shows, and presses it. */
async function choose(control: Locator, key: 'Enter' | 'Space' = 'Enter') {
  const { keyboard } = control.page();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let stop = 0; stop < MAX_TAB_STOPS && !(await hasFocus()); stop += 1)
    await keyboard.press('Tab');

  await expect(control).toBeFocused();
  await expect(control).toHaveCSS('outline-style', 'solid');
  await keyboard.press(key);
}

test.describe('with the keyboard alone, a learner can', () => {
  test('set up a course', async ({ app }) => {
    await app.open('/');
    await choose(app.radio(/^Tamil/));
    await expect(app.heading('I want to learn')).toBeVisible();
    await choose(app.radio(/^Kannada/), 'Space');
    await choose(app.role('switch', /^Anonymous statistics/), 'Space');
    await choose(app.button('Start'));

    await app.expectHome({ due: 0, new: 10 });
    expect((await app.storedProfile()).settings.statsEnabled).toBe(false);
  });

  test('review', async ({ app }) => {
    await app.open('/', await learnerWithDue(['ka', 'ma']));
    await choose(app.button('Review'), 'Space');
    await choose(app.button('Show answer'));
    await choose(app.button(/^Again/), 'Space');
    await expect(app.announcement).toHaveText('Card 2 of 2');
    await finishReview(app);
    await expect(app.announcement).toHaveText('Review complete. 2 reviewed, 50% correct.');
    await choose(app.button('Done'));

    await expect(app.heading('All caught up')).toBeVisible();
  });

  test('press one button quickly, again and again', async ({ app, page }) => {
    await app.open('/review', await learner());
    await choose(app.button('Continue'));
    await page.keyboard.press('Enter');
    await page.keyboard.press('Space');

    await expect(app.text(/^New (letter|sign) · 4 of 4$/)).toBeVisible();
  });

  test('take a quiz', async ({ app }) => {
    await app.open('/', await learnerWithDue(QUIZ_LETTERS));
    await choose(app.button(/^Quiz/));
    await finishQuiz(app);
    await choose(app.button('Another round'));

    await choose(app.testId('quiz-option').nth((await readQuestion(app)).wrong));
    await choose(app.button('Next'));
    await expect(app.announcement).toHaveText('Question 2 of 10');
    await choose(app.radio('Tamil → Kannada'));
    await expect(app.button('Option 1')).toBeVisible();
    await choose(app.button('Close'));
    await expect(app.button(/^Quiz/)).toBeVisible();
  });

  test('read aloud', async ({ app }) => {
    await app.open('/', await learner({ days: 14 }));
    await choose(app.button(/^Read aloud/));
    await choose(app.radio('Words'), 'Space');
    await choose(app.button('Check'));
    await choose(app.radio('Got it'), 'Space');
    await choose(app.button('Next'));

    await expect(app.radio('Words')).toBeChecked();
    await expect(app.text('1 of 1 right')).toBeVisible();
    await expect(app.testId('read-answer')).toBeHidden();
  });

  test('look a letter up in the chart and in Progress', async ({ app }) => {
    await app.open('/', await learner());

    for (const screen of ['Chart', 'Progress']) {
      await choose(app.button(new RegExp(`^${screen}`)));
      await choose(app.button(/^ಇ, i/));
      await expect(app.testId('letter-match')).toHaveText('இ');
      await choose(app.button('Back'));
      await expect(app.heading(screen)).toBeVisible();
      await choose(app.button('Back'));
    }
  });

  test('add, switch and delete courses', async ({ app }) => {
    await app.open('/courses', await learner());
    await choose(app.button('Add a course'));
    await choose(app.radio(/^Bengali/));
    await expect(app.heading('I want to learn')).toBeVisible();
    await choose(app.radio(/^Gurmukhi/));

    await choose(app.button('Bengali → Gurmukhi, switch course'));
    await choose(app.button(/^Tamil → Kannada/));
    await choose(app.button('Tamil → Kannada, switch course'));
    await choose(app.button('Delete Tamil → Kannada'));
    await choose(app.button('Delete'));

    await expect(app.button(/^Bengali → Gurmukhi Active/)).toBeVisible();
    await expect(app.button(/Tamil/)).toHaveCount(0);
  });

  test('change settings, and leave or confirm a dialog', async ({ app, page }) => {
    await app.open('/', await learner({ days: 2 }));
    await choose(app.button('Settings'));
    await choose(app.button('Increase new cards per day'));
    await choose(app.button('Decrease speech rate'), 'Space');
    await choose(app.button(/^Delete my usage data/));
    await choose(app.button('Delete'));
    await expect(app.text('Your usage data is deleted.')).toBeVisible();

    await choose(app.button(/^Reset progress/));
    await expect(app.dialog).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(app.button(/^Reset progress/)).toBeFocused();
    expect((await app.storedDeck()).cards).not.toEqual({});
    await choose(app.button(/^Reset progress/));
    await choose(app.button('Reset'));

    await expect(app.text('Progress is reset.')).toBeVisible();
    expect((await app.storedDeck()).cards).toEqual({});
    expect((await app.storedProfile()).settings).toMatchObject({ newPerDay: 11, speechRate: 0.9 });
  });
});
