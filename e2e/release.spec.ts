import { createHash } from 'node:crypto';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { type Host, startHost } from './support/host';
import { learner, learnerWithDue, TAMIL_TO_TELUGU } from './support/learners';
import { gradeCard } from './support/practice';
import { test as base, expect } from './support/test';

/** `host` serves a copy of the build, which a test may change or take down. */
const test = base.extend<{ exportDir: string; host: Host & { folder: string } }>({
  exportDir: String(process.env.E2E_EXPORT_DIR),
  host: async ({ exportDir }, provide) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'lipijodi-'));
    cpSync(exportDir, folder, { recursive: true });
    const host = await startHost(folder);
    await provide({ ...host, folder });
    host.stop();
    rmSync(folder, { recursive: true });
  },
  serviceWorkers: 'allow',
});

/** Marks the page, and updates its revision in the service worker as a new build would. */
function publishRelease(folder: string) {
  const revisionOf = (text: string) => createHash('md5').update(text).digest('hex');
  const [pageFile, workerFile] = [path.join(folder, 'index.html'), path.join(folder, 'sw.js')];
  const oldPage = readFileSync(pageFile, 'utf8');
  const newPage = oldPage.replace('<html', '<html data-release="next"');
  const worker = readFileSync(workerFile, 'utf8');
  writeFileSync(pageFile, newPage);
  writeFileSync(workerFile, worker.replace(revisionOf(oldPage), revisionOf(newPage)));
}

// Under Playwright every tab counts as being in front.
function setHidden(page: Page, isHidden: boolean) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);
}

function textOfFiles(folder: string, name: RegExp) {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => name.test(file))
    .map((file) => readFileSync(path.join(folder, file), 'utf8'))
    .join('\n');
}

test('after one visit, a link and a font not yet seen open offline', async ({ app, host }) => {
  const loadedFonts = () =>
    app.page.evaluate(() =>
      [...document.fonts].filter(({ status }) => status === 'loaded').map(({ family }) => family),
    );
  await app.open(host.url, await learner({ otherPairs: [TAMIL_TO_TELUGU] }));
  await app.waitForOfflineCache();
  expect(await loadedFonts()).not.toContain('NotoSans-telu');
  host.stop();
  await app.page.context().setOffline(true);

  await app.open(`${host.url}/letter/kha`);
  await expect(app.testId('letter-glyph')).toHaveText('ಖ');
  await app.tap(app.button('Back'), app.button(/switch course$/));
  await expect.poll(loadedFonts).toContain('NotoSans-telu');
});

test('a new release takes over by itself, but not in mid-sitting', async ({ app, page, host }) => {
  await app.open(`${host.url}/review`, await learnerWithDue(['ka', 'ma', 'ra']));
  await app.waitForOfflineCache();
  const oldWorker = await page.evaluateHandle(() => navigator.serviceWorker.controller);

  publishRelease(host.folder);
  await setHidden(page, true);
  await setHidden(page, false);
  await page.waitForFunction((old) => navigator.serviceWorker.controller !== old, oldWorker);
  await gradeCard(app, 'Good');
  await expect(app.announcement).toHaveText('Card 2 of 3');
  await expect(page.locator('html')).not.toHaveAttribute('data-release');

  await setHidden(page, true);
  await expect(page.locator('html')).toHaveAttribute('data-release', 'next');
  await expect(app.announcement).toHaveText('Card 1 of 2');
});

test('the manifest names the app, and its icons are served', async ({ app, page, request }) => {
  await app.open('/');
  await expect(page).toHaveTitle('Welcome · Lipijodi');
  const link = await page.locator('link[rel="manifest"]').getAttribute('href');
  const manifest = await (await request.get(link!)).json();

  expect(manifest).toMatchObject({
    name: 'Lipijodi',
    start_url: '/',
    display: 'standalone',
    icons: [{ sizes: '192x192' }, { sizes: '512x512' }],
  });
  for (const { src, type } of manifest.icons)
    expect((await request.get(src)).headers()['content-type']).toBe(type);
});

test('the production bundle holds nothing from dev/', ({ exportDir }) => {
  // Text that minifying keeps, from the stand-ins, the sample learner and the demo.
  const traces = ['serverError', 'writesLeft', 'pulses', 'aheadMs', 'startOver'];
  const tracesIn = (code: string) => traces.filter((trace) => code.includes(trace));
  const bundle = textOfFiles(exportDir, /\.js$/);

  expect(tracesIn(textOfFiles(path.join(__dirname, '../dev'), /\.tsx?$/))).toEqual(traces);
  expect(bundle.includes('Two minutes a day')).toBe(true);
  expect(tracesIn(bundle)).toEqual([]);
});
