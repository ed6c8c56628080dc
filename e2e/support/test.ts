import { test as base, expect } from '@playwright/test';

import { seededRandom } from '../../dev/stand-ins/seeded-random';
import { App } from './app';
import { NOW } from './learners';

const NOT_OURS = [
  /^Service Worker registration blocked by Playwright/,
  /^Failed to load resource: net::ERR_INTERNET_DISCONNECTED/,
];

/** Every test has a fixed date and seeded chance, and fails on any complaint in the console. */
export const test = base.extend<{ app: App }>({
  context: async ({ context }, provide) => {
    const complaints: string[] = [];
    context.on('weberror', (error) => complaints.push(String(error.error().stack)));
    context.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) complaints.push(message.text());
    });
    await context.clock.setFixedTime(NOW);
    await context.addInitScript(`Math.random = (${seededRandom})(1);`);

    await provide(context);

    const ours = complaints.filter((text) => !NOT_OURS.some((pattern) => pattern.test(text)));
    expect(ours, 'errors and warnings in the console').toEqual([]);
  },
  app: ({ page }, provide) => provide(new App(page)),
});

export { expect };
