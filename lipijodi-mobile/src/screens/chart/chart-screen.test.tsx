import { fireEvent, screen } from '@testing-library/react-native';
import { comparison, scriptDifferences } from 'lipijodi-content';
import { Platform, ScrollView } from 'react-native';

import { open } from '../../../test/app';
import { button, heading, tap, textOf } from '../../../test/controls';

const INTRO = 'How Kannada differs from Tamil';
const GROUP_TOPS_PX = { Vowels: 0, 'Vowel signs': 400, Consonants: 800, Marks: 1700 };

const chip = (name: string) => screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name });

function layOut() {
  fireEvent(button(INTRO), 'layout', { nativeEvent: { layout: { y: 0, height: 200 } } });
  for (const [name, y] of Object.entries(GROUP_TOPS_PX))
    fireEvent(heading(new RegExp(`^${name} · \\d+$`)), 'layout', {
      nativeEvent: { layout: { y } },
    });
}

function scrollTo(y: number) {
  const sizes = { contentSize: { height: 2050 }, layoutMeasurement: { height: 700 } };
  fireEvent.scroll(heading(/^Vowels ·/), { nativeEvent: { contentOffset: { y }, ...sizes } });
}

test('shows every letter with its sound and counterpart, and marks the closest matches', async () => {
  await open('/chart');
  expect(screen.getAllByTestId('chart-cell').map(textOf)).toEqual(
    comparison('taml', 'knda').map(
      ({ face, exact }) => `${face.text}${face.label}${face.knownText}${exact ? '' : '≈'}`,
    ),
  );
});

test('opens out the lines on how the script differs from the learner’s own', async () => {
  await open('/chart');
  await tap(button(INTRO));
  for (const line of scriptDifferences('taml', 'knda'))
    expect(screen.getByText(line)).toBeOnTheScreen();
});

test('a cell opens its letter', async () => {
  await open('/chart');
  await tap(button('ಖ, kha, க: closest match'));
  expect(screen.getByTestId('letter-glyph')).toHaveTextContent('ಖ');
});

test('a chip jumps to its group', async () => {
  await open('/chart');
  layOut();
  await tap(chip('Consonants'));
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 1000 }));
  expect(chip('Consonants')).toBeSelected();
});

test('the chips follow the scroll, down to a last group too short to reach the top', async () => {
  await open('/chart');
  layOut();
  scrollTo(700);
  expect(chip('Vowel signs')).toBeSelected();
  scrollTo(1350);
  expect(chip('Marks')).toBeSelected();
});
