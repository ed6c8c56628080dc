import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

// Every *.test.ts runs here, in Node. Screens (*.test.tsx) need jest-expo, so Jest runs those.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('lipijodi-mobile/src', import.meta.url)) } },
  test: {
    include: ['**/*.test.ts'],
    setupFiles: ['dev/testing/seed-properties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
