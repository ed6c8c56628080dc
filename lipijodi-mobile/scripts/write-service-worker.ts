import path from 'node:path';

import { generateSW } from 'workbox-build';

const [exportDir] = process.argv.slice(2);
if (!exportDir) throw new Error('Name the folder that holds the web export.');

void generateSW({
  globDirectory: exportDir,
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}', 'manifest.json'],
  // The fonts are exported under assets/…/node_modules/, which Workbox skips by default.
  globIgnores: [],
  // The bundle is over the default limit, and would be left out with only a warning.
  maximumFileSizeToCacheInBytes: 8_000_000,
  navigateFallback: '/index.html',
  swDest: path.join(exportDir, 'sw.js'),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  skipWaiting: true,
});
