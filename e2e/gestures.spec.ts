import { learnerWithDue } from './support/learners';
import { POINTERS } from './support/pointers';
import { QUIZ_LETTERS, readQuestion } from './support/practice';
import { expect, test } from './support/test';

for (const { name, hasTouch, drag, doubleTap } of POINTERS) {
  test.describe(`with ${name}`, () => {
    test.use({ hasTouch, isMobile: hasTouch });

    test('a swipe right is Good, and a swipe left is Again', async ({ app }) => {
      await app.open('/review', await learnerWithDue(['ka', 'ma', 'ra']));

      await app.tap(app.button(/Turn it over/));
      await drag(app.role('img', 'is the same as'), { x: 160, y: 0 });
      await expect(app.announcement).toHaveText('Card 2 of 3');
      await app.tap(app.button(/Turn it over/));
      await drag(app.testId('card-answer'), { x: -160, y: 0 });
      await expect(app.announcement).toHaveText('Card 3 of 3');

      const { cards } = await app.storedDeck();
      expect(cards).toMatchObject({ ka: { lastGrade: 3 }, ma: { lastGrade: 1 } });
    });

    test('a short drag or a scroll grades nothing', async ({ app }) => {
      await app.open('/review', await learnerWithDue(['ka', 'ma']));
      await app.tap(app.button('Show answer'));

      await drag(app.testId('card-answer'), { x: -50, y: 0 });
      await drag(app.role('img', 'is the same as'), { x: 100, y: 300 });

      await expect(app.announcement).toHaveText('Answer: ka');
      expect((await app.storedDeck()).log).toEqual([]);
    });

    test('a double tap on Show answer does not grade the card', async ({ app }) => {
      await app.open('/review', await learnerWithDue(['ka', 'ma']));
      await doubleTap(app.button('Show answer'));

      await expect(app.announcement).toHaveText('Answer: ka');
      expect((await app.storedDeck()).log).toEqual([]);
    });

    test('a double tap on a grade leaves the next card face down', async ({ app }) => {
      await app.open('/review', await learnerWithDue(['ka', 'ma']));
      await app.tap(app.button('Show answer'));
      await doubleTap(app.button(/^Good/));

      await expect(app.announcement).toHaveText('Card 2 of 2');
      expect((await app.storedDeck()).log).toHaveLength(1);
    });

    test('a double tap on the last grade does not skip the summary', async ({ app }) => {
      await app.open('/review', await learnerWithDue(['ka']));
      await app.tap(app.button('Show answer'));
      await doubleTap(app.button(/^Good/));

      await expect(app.heading('Review complete')).toBeVisible();
    });

    test('a double tap answers one quiz question', async ({ app, page }) => {
      await app.open('/quiz', await learnerWithDue(QUIZ_LETTERS));
      const { right } = await readQuestion(app);
      await doubleTap(app.testId('quiz-option').nth(right));
      await expect(app.text('Correct')).toBeVisible();

      await page.clock.resume();
      await expect(app.announcement).toHaveText('Question 2 of 10');
      expect((await app.storedDeck()).log).toHaveLength(1);
    });
  });
}
