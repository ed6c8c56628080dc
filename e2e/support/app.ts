import { expect, type Locator, type Page } from '@playwright/test';

import type { Profile, StoredDeck, StoredOutbox } from '@/store/format';
import { OUTBOX_KEY, PROFILE_KEY } from '@/store/keys';

import { activeDeckKey, type Stored } from './learners';

const BETWEEN_TAPS_MS = 350;

type Name = string | RegExp;

/** One browser tab with the app in it. A name given as a string must match whole. */
export class App {
  constructor(readonly page: Page) {}

  /** Opens a link, on a device that holds `stored` if that is given. */
  async open(path: string, stored?: Stored) {
    if (stored) {
      await this.page.addInitScript((values) => {
        if (origin !== 'null' && localStorage.length === 0) Object.assign(localStorage, values);
      }, stored);
    }
    await this.page.goto(path);
    await expect(this.screen).toBeVisible();
  }

  get screen() {
    return this.page.getByRole('main');
  }

  /** What a screen reader was last told. */
  get announcement() {
    return this.screen.getByRole('status');
  }

  get dialog() {
    return this.page.getByRole('dialog');
  }

  role(role: Parameters<Page['getByRole']>[0], name: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: Name) {
    return this.role('button', name);
  }

  radio(name: Name) {
    return this.role('radio', name);
  }

  heading(name: Name) {
    return this.role('heading', name);
  }

  // Screens further back in the stack stay in the page, hidden.
  text(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  testId(id: string) {
    return this.page.getByTestId(id).filter({ visible: true });
  }

  /** Taps each in turn. The clock skips ahead first, so that no two count as a double tap. */
  async tap(...controls: Locator[]) {
    for (const control of controls) {
      await this.page.clock.fastForward(BETWEEN_TAPS_MS);
      await control.click();
    }
  }

  /** Presses each shortcut in turn, and waits for the screen to answer it. */
  async press(...keys: string[]) {
    for (const key of keys) {
      const before = await this.announcement.innerText();
      await this.page.keyboard.press(key);
      await expect(this.announcement).not.toHaveText(before);
    }
  }

  async expectHome(counts: { due: number; new: number }) {
    await expect(this.testId('due-count')).toHaveText(String(counts.due));
    await expect(this.testId('new-count')).toHaveText(String(counts.new));
  }

  async waitForOfflineCache() {
    await this.page.waitForFunction(
      () => navigator.serviceWorker.controller?.state === 'activated',
    );
  }

  /** Uses up the browser's real quota, under the key `filler`. */
  async fillStorage() {
    await this.page.evaluate(() => {
      let length = 0;
      for (let more = 2 ** 23; more >= 1; more /= 2) {
        try {
          localStorage.setItem('filler', 'x'.repeat(length + more));
          length += more;
        } catch {
          // Too much: try half as much.
        }
      }
    });
  }

  stored(): Promise<Stored> {
    return this.page.evaluate(() => ({ ...localStorage }));
  }

  async storedProfile(): Promise<Profile> {
    return JSON.parse((await this.stored())[PROFILE_KEY]!);
  }

  async storedDeck(): Promise<StoredDeck> {
    const stored = await this.stored();
    return JSON.parse(stored[activeDeckKey(stored)]!);
  }

  async queuedEvents() {
    const text = (await this.stored())[OUTBOX_KEY];
    return text ? (JSON.parse(text) as StoredOutbox).events.map(({ name }) => name) : [];
  }
}
