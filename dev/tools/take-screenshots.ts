import type { AddressInfo } from 'node:net';

import { chromium, type Page } from '@playwright/test';
import { scriptOf } from 'lipijodi-content';

import { findChromium } from '../chromium';
import { exportWeb } from '../export-web';
import { sampleLearner } from '../sample-learner';
import { serveWeb } from '../serve-web';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const SCRIPT_PAIR = { knownScript: 'taml', targetScript: 'knda' } as const;
/** Longer than the flip animation and any deferred render. */
const CAPTURE_DELAY_MS = 600;

interface ScreenshotConfig {
  route: string;
  colorScheme: 'light' | 'dark';
  preparePage?: (page: Page) => Promise<void>;
}

const SCREENSHOTS: Record<string, ScreenshotConfig> = {
  home: { route: '/', colorScheme: 'light' },
  review: {
    route: '/review',
    colorScheme: 'dark',
    preparePage: (page) => page.getByRole('button', { name: 'Show answer' }).click(),
  },
  chart: {
    route: '/chart',
    colorScheme: 'light',
    preparePage: (page) => page.getByRole('tab', { name: 'Consonants' }).click(),
  },
  'read-aloud': {
    route: '/read-aloud',
    colorScheme: 'dark',
    preparePage: async (page) => {
      await page.getByRole('radio', { name: 'Words' }).click();
      await page.getByRole('button', { name: 'Check' }).click();
    },
  },
  progress: { route: '/progress', colorScheme: 'light' },
};

async function takeScreenshots(): Promise<void> {
  const server = await serveWeb(exportWeb('screenshots'), 0);
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const storedValues = await sampleLearner({
    now: Date.now(),
    pair: SCRIPT_PAIR,
    days: 21,
    newPerDay: 2,
  });
  const localStorage = Object.entries(storedValues).map(([name, value]) => ({ name, value }));

  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    baseURL: origin,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  // Headless Chromium has no speech voices, which would disable every speaker button.
  const voice = { lang: scriptOf(SCRIPT_PAIR.targetScript).ttsLocale, voiceURI: 'sample' };
  await page.addInitScript(`speechSynthesis.getVoices = () => [${JSON.stringify(voice)}]`);

  for (const [name, { route, colorScheme, preparePage }] of Object.entries(SCREENSHOTS)) {
    await page.emulateMedia({ colorScheme });
    await page.goto(route);
    await page.getByRole('main').waitFor();
    await preparePage?.(page);
    await page.waitForTimeout(CAPTURE_DELAY_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  }
  await browser.close();
  server.close();
}

void takeScreenshots();
