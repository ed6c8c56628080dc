import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { OUTBOX_KEY } from '@/store/keys';

import appConfig from '../../../app.json';
import { announcements, followLink, launch, open, settle, WRITE_FAILED } from '../../../test/app';
import { button, doubleTap, heading, radio, statsSwitch, tap } from '../../../test/controls';
import { cardsFor, deviceOf, stored } from '../../../test/learner';
import { answerCards } from '../../../test/review';

const ONE_DUE = { cards: cardsFor(['ma']), newPerDay: 0 };
const DELETED = 'Your usage data is deleted.';

async function confirm(row: string, answer: string) {
  await tap(button(row));
  await tap(button(answer));
}

test('shows the version and the credits', async () => {
  await open('/settings');
  expect(
    screen.getByText(`Lipijodi ${appConfig.expo.version}`, { exact: false }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Noto Sans.*model-written/)).toBeOnTheScreen();
});

test('every one of a run of quick taps changes the daily limit', async () => {
  const device = await open('/settings');
  await doubleTap(button('Increase new cards per day'));
  expect(screen.getByText('12')).toBeOnTheScreen();
  expect((await stored(device)).settings.newPerDay).toBe(12);
});

test('the daily limit jumps to 0 and to 50, and stops there', async () => {
  await open('/settings');
  await tap(radio('50 a day'));
  expect(button('Increase new cards per day')).toBeDisabled();
  await tap(radio('0 a day'));
  expect(button('Decrease new cards per day')).toBeDisabled();
});

test.each([
  ['Decrease speech rate', 0.6, 0.5],
  ['Increase speech rate', 1.4, 1.5],
])('"%s" from %d plays a sample at %d, and stops there', async (name, speechRate, rate) => {
  const device = await open('/settings', { speechRate });
  await tap(button(name));
  expect(screen.getByText(`${rate}×`)).toBeOnTheScreen();
  expect(device.speech.spoken).toMatchObject([{ text: 'ಕನ್ನಡ', rate }]);
  expect(button(name)).toBeDisabled();
});

test('the sample is disabled without a voice, and says why', async () => {
  await open('/settings', { voices: [] });
  expect(button('Hear a sample')).toBeDisabled();
  expect(screen.getByText('No voice for this language on your device')).toBeOnTheScreen();
});

test('Reset asks first, then makes every letter new and keeps the settings', async () => {
  await open('/settings', { ...ONE_DUE, newPerDay: 7 });
  await tap(button('Reset progress'));
  expect(heading('Reset Tamil → Kannada?')).toBeOnTheScreen();
  await tap(button('Reset'));
  expect(screen.getByText('Progress is reset.')).toBeOnTheScreen();
  await tap(button('Back'));
  expect(screen.getByTestId('due-count')).toHaveTextContent('0');
  expect(screen.getByTestId('new-count')).toHaveTextContent('7');
});

test.each([
  ['a step of the limit', () => tap(button('Increase new cards per day'))],
  ['a quick choice of limit', () => tap(radio('30 a day'))],
  ['the speech rate', () => tap(button('Increase speech rate'))],
  ['the statistics switch', () => tap(statsSwitch())],
  ['a deletion request', () => confirm('Delete my usage data', 'Delete')],
  ['a reset', () => confirm('Reset progress', 'Reset')],
])('a failed write of %s says so, and changes nothing', async (_, attempt) => {
  const device = await open('/settings');
  device.storage.writesLeft = 0;
  await attempt();
  expect(screen.getByText(WRITE_FAILED)).toBeOnTheScreen();
  expect(radio('10 a day')).toBeChecked();
  expect(screen.getByText('1.0×')).toBeOnTheScreen();
  expect(statsSwitch()).toBeChecked();
  expect(screen.queryByText(/Request pending|is deleted|is reset/)).not.toBeOnTheScreen();
});

describe('statistics', () => {
  test('wait offline, and are sent when the device is back online', async () => {
    const device = await open('/review', ONE_DUE);
    device.stats.mode = 'offline';
    await answerCards('Good');
    const { events } = await stored(device);
    device.stats.mode = 'succeed';
    await settle(device.onOnline.fire);
    expect(device.stats.batches).toMatchObject([{ events }, { events }]);
    expect((await stored(device)).events).toEqual([]);
  });

  test('turning them off clears the queue', async () => {
    const device = await open('/review', ONE_DUE);
    device.stats.mode = 'offline';
    await answerCards('Good');
    expect((await stored(device)).events).toHaveLength(1);
    await followLink('/settings');
    await tap(statsSwitch());
    expect(await stored(device)).toMatchObject({ events: [], settings: { statsEnabled: false } });
  });

  test('a sitting records and sends nothing while they are off', async () => {
    const device = await open('/review', { ...ONE_DUE, statsEnabled: false });
    await answerCards('Good');
    expect((await stored(device)).events).toEqual([]);
    expect(device.stats.batches).toEqual([]);
  });

  test('an unreadable queue is reported, and off then on clears it', async () => {
    const device = await deviceOf();
    device.storage.values.set(OUTBOX_KEY, '{"version":1,"eve');
    await launch(device, '/settings');
    expect(statsSwitch()).toHaveTextContent(/Paused/);
    await tap(statsSwitch());
    await tap(statsSwitch());
    expect(statsSwitch()).not.toHaveTextContent(/Paused/);
  });

  test('a double tap in a dialog does not flip the switch beneath it', async () => {
    await open('/settings', { statsEnabled: false });
    await tap(button('Delete my usage data'));
    await doubleTap(button('Delete'), statsSwitch);
    expect(statsSwitch()).not.toBeChecked();
  });
});

describe('Delete my usage data', () => {
  test('sends the old install id and takes a new one, even with statistics off', async () => {
    const device = await open('/settings', { statsEnabled: false });
    const { installId } = (await stored(device)).settings;
    await confirm('Delete my usage data', 'Delete');
    expect(screen.getByText(DELETED)).toBeOnTheScreen();
    expect(device.stats.deletions).toEqual([installId]);
    expect((await stored(device)).settings.installId).not.toBe(installId);
  });

  test('shows Request pending until a later launch gets through', async () => {
    const device = await open('/settings');
    device.stats.mode = 'serverError';
    await confirm('Delete my usage data', 'Delete');
    expect(screen.getByText('Request pending')).toBeOnTheScreen();
    expect(screen.queryByText(DELETED)).not.toBeOnTheScreen();
    device.stats.mode = 'succeed';
    await launch(device, '/settings');
    expect(device.stats.deletions).toHaveLength(2);
    expect(screen.queryByText('Request pending')).not.toBeOnTheScreen();
  });

  test('is never pending in a build with no server', async () => {
    await launch({ ...(await deviceOf()), stats: null }, '/settings');
    await confirm('Delete my usage data', 'Delete');
    expect(screen.getByText(DELETED)).toBeOnTheScreen();
    expect(screen.queryByText('Request pending')).not.toBeOnTheScreen();
  });
});

test('announces a stepper’s new value', async () => {
  await open('/settings');
  await tap(button('Increase new cards per day'));
  expect(announcements()).toEqual(['11']);
});

if (Platform.OS === 'ios') {
  describe('VoiceOver', () => {
    test('receives toasts as announcements, because it ignores live regions', async () => {
      await open('/settings');
      await confirm('Reset progress', 'Reset');
      expect(announcements()).toEqual(['Progress is reset.']);
    });

    test('closes a dialog with its escape gesture', async () => {
      await open('/settings');
      await tap(button('Reset progress'));
      fireEvent(button('Reset'), 'accessibilityEscape');
      expect(screen.queryByText('Reset Tamil → Kannada?')).not.toBeOnTheScreen();
    });
  });
}
