import { expect } from '@playwright/test';
import { comparison } from 'lipijodi-content';

import type { App } from './app';

/** The fewest letters that a quiz draws on. They are consonants, so none needs a carrier. */
export const QUIZ_LETTERS = ['ka', 'ma', 'ra', 'ba'];

export async function onboard(app: App) {
  await app.open('/');
  await app.tap(app.radio(/^Tamil/));
  await expect(app.heading('I want to learn')).toBeVisible();
  await app.tap(app.radio(/^Kannada/), app.button('Start'));
  await expect(app.button('Review')).toBeVisible();
}

/** Goes past the letters being introduced, if any, to the next card that asks. */
export async function meetLetters(app: App) {
  while ((await app.announcement.innerText()).startsWith('New letter')) await app.press('Space');
}

export async function gradeCard(app: App, grade: 'Again' | 'Hard' | 'Good' | 'Easy') {
  await app.tap(app.button('Show answer'), app.button(new RegExp(`^${grade}`)));
  await expect(app.testId('card-answer')).toBeHidden();
}

/** Grades every card that is left Good, by keyboard. */
export async function finishReview(app: App) {
  while (!(await app.announcement.innerText()).startsWith('Review complete')) {
    await meetLetters(app);
    await app.press('Space', '3');
  }
}

/** The Kannada → Tamil question on screen, with the places of its right option and a wrong one. */
export async function readQuestion(app: App) {
  const prompt = await app.testId('quiz-prompt').innerText();
  const { phonemeId, face } = comparison('taml', 'knda').find(({ glyph }) => glyph === prompt)!;
  const options = await app
    .testId('quiz-option')
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
  const right = options.indexOf(`${face.knownText} ${face.label}`);
  expect(right, `the answer to ${prompt} is among ${options}`).not.toBe(-1);
  return { phonemeId, prompt, options, right, wrong: (right + 1) % options.length };
}

/** Plays a round by keyboard, getting only the first question wrong, and returns its questions. */
export async function finishQuiz(app: App) {
  const questions = [];
  for (let number = 1; number <= 10; number += 1) {
    await expect(app.announcement).toHaveText(`Question ${number} of 10`);
    const question = await readQuestion(app);
    questions.push(question);
    await app.press(String(1 + (number === 1 ? question.wrong : question.right)));
    // Does nothing if a right answer has already moved on by itself.
    await app.page.keyboard.press('Space');
  }
  await expect(app.heading('9 of 10 right')).toBeVisible();
  return questions;
}
