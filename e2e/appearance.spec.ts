import { learner } from './support/learners';
import { expect, test } from './support/test';

test('a deselected segment loses its selected text colour', async ({ app }) => {
  await app.open('/read-aloud', await learner());
  const unselectedColor = await app.text('Words').evaluate((text) => getComputedStyle(text).color);

  await app.tap(app.radio('Strings'));

  await expect(app.text('Syllables')).toHaveCSS('color', unselectedColor);
});
