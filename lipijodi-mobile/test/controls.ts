import { fireEvent, screen } from '@testing-library/react-native';

import { settle } from './app';

export type Element = ReturnType<typeof screen.getByRole>;

const byRole = (role: string) => (name: string | RegExp) => screen.getByRole(role, { name });

export const button = byRole('button');
export const heading = byRole('heading');
export const radio = byRole('radio');
export const statsSwitch = (): Element => byRole('switch')('Anonymous statistics');

// Nothing is laid out under Jest, so the finger stays where it is unless a test moves it.
const finger = { timeStamp: 0, pageX: 195, pageY: 780 };

export function tap(control: Element, { afterMs = 1000, awayPx = 0 } = {}): Promise<void> {
  finger.timeStamp += afterMs;
  finger.pageX += awayPx;
  const { timeStamp, ...nativeEvent } = finger;
  return settle(() => fireEvent.press(control, { timeStamp, nativeEvent }));
}

/** The second half lands on whatever the first has brought up under the finger. */
export async function doubleTap(control: Element, findNext = () => control): Promise<void> {
  await tap(control);
  await tap(findNext(), { afterMs: 150, awayPx: 4 });
}

/** What is drawn, whether or not a screen reader is given it. */
export function textOf(element: Element | string): string {
  return typeof element === 'string' ? element : element.children.map(textOf).join('');
}
