import { execSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

const ROOT_FOLDER = path.join(__dirname, '..');
const APP_FOLDER = path.join(ROOT_FOLDER, 'lipijodi-mobile');

/** Builds what `npm run build:web` does, but into `.cache/<name>`, and returns that folder. */
export function exportWeb(name: string, statsUrl = ''): string {
  const exportDir = path.join(APP_FOLDER, '.cache', name);
  // Metro's cache keeps the EXPO_PUBLIC_* values that it first saw, so each address has its own.
  const metroCache = path.join(APP_FOLDER, '.cache/metro', name, encodeURIComponent(statsUrl));
  mkdirSync(metroCache, { recursive: true });

  execSync('npm run check -w lipijodi-content', { cwd: ROOT_FOLDER });
  execSync(`npx expo export --platform web --output-dir "${exportDir}"`, {
    cwd: APP_FOLDER,
    env: { ...process.env, EXPO_PUBLIC_STATS_URL: statsUrl, TMPDIR: metroCache, TEMP: metroCache },
  });
  execSync(`npx tsx scripts/write-service-worker.ts "${exportDir}"`, { cwd: APP_FOLDER });
  return exportDir;
}
