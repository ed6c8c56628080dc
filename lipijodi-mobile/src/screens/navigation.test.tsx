import { fireEvent, screen } from '@testing-library/react-native';
import { type Href, router } from 'expo-router';
import { DeviceEventEmitter, Dimensions, Modal, Platform } from 'react-native';

import { sampleLearner } from '../../../dev/sample-learner';
import { createFakeServices } from '../../../dev/stand-ins/fake-services';
import { followLink, launch, open, settle } from '../../test/app';
import { button, heading, radio, tap } from '../../test/controls';
import { NOW, stored } from '../../test/learner';

test('an unknown route leads Home at launch', async () => {
  await open('/no/such/screen');
  expect(heading('Today')).toBeOnTheScreen();
});

test('an unknown route returns to a Home that is open, and does not stack another', async () => {
  await open('/courses');
  await followLink('/no/such/screen' as Href);
  expect(heading('Today')).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test('two weeks in, every screen opens on a small phone with large text', async () => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });
  await launch(createFakeServices({ stored: await sampleLearner({ now: NOW }) }));
  for (const name of ['Review', 'Quiz', 'Read aloud', 'Chart', 'Progress', 'Settings', /switch/]) {
    await tap(button(name));
    await tap(button(/^(Back|Close)$/));
  }
  expect(heading('Today')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  describe('Android’s back button', () => {
    // Android gives the press to an open Modal, and only otherwise to the app.
    const pressBack = () =>
      settle(() => {
        const dialog = screen.UNSAFE_queryByType(Modal);
        if (dialog) fireEvent(dialog, 'requestClose');
        else DeviceEventEmitter.emit('hardwareBackPress');
      });

    test('closes a dialog without confirming it, and only then the screen', async () => {
      const device = await open('/courses');
      await tap(button('Delete Tamil → Kannada'));
      await pressBack();
      expect(screen.queryByText('Delete Tamil → Kannada?')).not.toBeOnTheScreen();
      expect(heading('Courses')).toBeOnTheScreen();
      await pressBack();
      expect(heading('Today')).toBeOnTheScreen();
      expect((await stored(device)).courses).toHaveLength(1);
    });

    test('goes back one step of onboarding', async () => {
      await open('/', { courses: [] });
      await tap(radio('Tamil'));
      await pressBack();
      expect(heading('I can read')).toBeOnTheScreen();
    });
  });
}
