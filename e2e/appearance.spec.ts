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

test('showing the word on Home causes no layout shift without a voice', async ({ app, page }) => {
  // Tall enough that the content does not scroll, so any height change moves the word card.
  await page.setViewportSize({ width: 430, height: 1000 });
  await app.open('/', await learner({ days: 14 }));
  const title = app.heading('You can read this now');
  const expectedBounds = await title.boundingBox();

  await app.tap(app.button('Show'));

  await expect(app.text('No voice for this language on your device')).toBeVisible();
  expect(await title.boundingBox()).toEqual(expectedBounds);
});
