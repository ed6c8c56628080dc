import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { expect, test } from './support/test';
import { type Look, TOURS } from './support/tours';

const FEW_FRAMES_MS = 50;

const SIZES = [
  { name: 'at 320 × 568', viewport: { width: 320, height: 568 }, fontPx: 16 },
  { name: 'with 200% text', viewport: { width: 360, height: 800 }, fontPx: 32 },
];

/** Runs a check as a named step, once the fonts have come and the letters are drawn. */
function whenSettled(page: Page, check: Look): Look {
  return (state, mainAction) =>
    test.step(state, async () => {
      await expect(mainAction).toBeVisible();
      await page.clock.runFor(FEW_FRAMES_MS);
      await page.waitForFunction(() =>
        [...document.querySelectorAll('[lang]')].every(
          (text) => getComputedStyle(text).opacity !== '0',
        ),
      );
      await check(state, mainAction);
    });
}

// These two run in the page.

async function seriousViolations() {
  const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({
    resultTypes: ['violations'],
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** The words that stick out sideways from their control, or from the window. */
function overflowingWords() {
  const found = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    const parent = text.parentElement!;
    if (!parent.checkVisibility({ opacityProperty: true })) continue;
    const control = parent.closest('button, [role=radio], [role=tab], [role=switch], body')!;
    const room = control.getBoundingClientRect();

    for (const { 0: word, index } of text.textContent!.matchAll(/\S+/g)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      if (left < Math.max(room.left, 0) - 1 || right > Math.min(room.right, innerWidth) + 1)
        found.push(word);
    }
  }
  return found;
}

// So that no check catches a card or a toast halfway through its animation.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe finds nothing serious in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const [name, tour] of Object.entries(TOURS)) {
      test(name, async ({ app, page }) => {
        await page.addInitScript(axe.source);
        const look = whenSettled(page, async (state) => {
          expect.soft(await page.evaluate(seriousViolations), state).toEqual([]);
        });
        await tour(app, look);
      });
    }
  });
}

for (const { name: size, viewport, fontPx } of SIZES) {
  test.describe(`everything fits ${size}`, () => {
    test.use({ viewport });

    for (const [name, tour] of Object.entries(TOURS)) {
      test(name, async ({ app, page, context }) => {
        const browser = await context.newCDPSession(page);
        await browser.send('Page.setFontSizes', { fontSizes: { standard: fontPx } });
        const look = whenSettled(page, async (state, mainAction) => {
          expect.soft(await page.evaluate(overflowingWords), state).toEqual([]);
          await expect.soft(mainAction, state).toBeInViewport({ ratio: 0.99 });
        });
        await tour(app, look);
        await expect(page.locator('html')).toHaveCSS('font-size', `${fontPx}px`);
      });
    }
  });
}
