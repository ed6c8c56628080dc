import { screen } from '@testing-library/react-native';

import { button, type Element, tap } from './controls';

/** The letter being asked, which is drawn but kept from screen readers. */
export function cardFront(): Element {
  return screen.getByTestId('card-front', { includeHiddenElements: true });
}

/** Turns over one card for each answer, and gives it. */
export async function answerCards(...answers: string[]): Promise<void> {
  for (const answer of answers) {
    await tap(button('Show answer'));
    await tap(button(answer));
  }
}
