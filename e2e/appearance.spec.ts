import { learner, learnerWithDue } from './support/learners';
import { expect, test } from './support/test';

test('a deselected segment loses its selected text colour', async ({ app }) => {
  await app.open('/read-aloud', await learner());
  const unselectedColor = await app.text('Words').evaluate((text) => getComputedStyle(text).color);

  await app.tap(app.radio('Strings'));

  await expect(app.text('Syllables')).toHaveCSS('color', unselectedColor);
});

test('a second look resets the scroll offset of the card', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 360 });
  await app.open('/review', await learnerWithDue(['kha']));
  await app.press('Space');
  await app.heading('Don’t mix it up with').scrollIntoViewIfNeeded();
  await expect(app.testId('card-answer')).not.toBeInViewport();

  await app.press('1', 'Space');

  await expect(app.testId('card-answer')).toBeInViewport();
});
