import { join } from 'node:path';

import { act, cleanupAsync } from '@testing-library/react-native';
import { type Href, router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { toast } from 'sonner-native';

import { ServicesProvider } from '@/hooks/use-services';
import type { Services } from '@/lib/services';

import type { FakeServices } from '../../dev/stand-ins/fake-services';
import { deviceOf, type Learner } from './learner';

const ROUTES = join(__dirname, '../src/app');
const FRAME_MS = 17;

export const WRITE_FAILED = /^Couldn’t save that, so nothing changed/;

beforeEach(() => {
  // React Native's preset has text at 200%, which would test only the large-text layouts.
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});

/** Does something, then lets its writes finish and the next frame be drawn. */
export async function settle(action: () => unknown = () => {}): Promise<void> {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
}

/** Launches the real routes on a device, closing the app first if it is open. */
export async function launch(device: Services, url = '/', overrides = {}): Promise<void> {
  await cleanupAsync();
  // Toasts are kept in their module, which a real restart would load afresh.
  toast.dismiss();
  renderRouter(
    { appDir: ROUTES, overrides },
    {
      initialUrl: url,
      wrapper: ({ children }) => <ServicesProvider services={device}>{children}</ServicesProvider>,
    },
  );
  await settle();
}

/** Launches the app at a link, on a new device that belongs to this learner. */
export async function open(url: string, learner?: Learner): Promise<FakeServices> {
  const device = await deviceOf(learner);
  await launch(device, url);
  return device;
}

/** Opens a screen over the one in front, as a link from outside the app does. */
export function followLink(href: Href): Promise<void> {
  return settle(() => router.push(href));
}

/** Leaves the app open while the clock and the timers run. */
export function wait(device: FakeServices, ms: number): Promise<void> {
  device.clock.time += ms;
  return settle(() => jest.advanceTimersByTime(ms));
}

/** All that a screen reader has been told, oldest first. */
export function announcements(): string[] {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.map(([text]) => text);
}
