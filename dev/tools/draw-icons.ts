// Redraws the app's icons and splash image from the brand mark:
//   npx tsx dev/tools/draw-icons.ts
import path from 'node:path';

import { chromium } from '@playwright/test';

import {
  MARK_SIZE,
  MARK_TILES,
  TILE_PATH,
  type MarkTile,
} from '../../lipijodi-mobile/src/lib/brand-mark';
import { PALETTE } from '../../lipijodi-mobile/src/lib/palette';
import { findChromium } from '../chromium';

interface Icon {
  file: string;
  sizePx: number;
  /** The mark's width, as a share of the picture's. */
  share: number;
  background?: string;
  monochrome?: boolean;
}

const APP_FOLDER = path.join(__dirname, '../../lipijodi-mobile');
const NAVY = PALETTE.dark.background;
// A launcher may crop to a circle: 66/108 of the width on Android, 80% for a maskable web icon.
const ADAPTIVE_SHARE = 0.52;
const MASKABLE_SHARE = 0.72;

const ICONS: Icon[] = [
  { file: 'assets/icon.png', sizePx: 1024, share: 0.8, background: NAVY },
  { file: 'assets/adaptive-icon.png', sizePx: 1024, share: ADAPTIVE_SHARE },
  { file: 'assets/monochrome-icon.png', sizePx: 1024, share: ADAPTIVE_SHARE, monochrome: true },
  { file: 'assets/splash.png', sizePx: 1024, share: 0.88 },
  { file: 'assets/favicon.png', sizePx: 96, share: 1 },
  { file: 'public/icon-192.png', sizePx: 192, share: MASKABLE_SHARE, background: NAVY },
  { file: 'public/icon-512.png', sizePx: 512, share: MASKABLE_SHARE, background: NAVY },
];

function colourTile({ transform, fill, letterFill, letterPath }: MarkTile): string {
  return `<g transform="${transform}">
    <path d="${TILE_PATH}" fill="${fill}"/>
    <path d="${letterPath}" fill="${letterFill}"/>
  </g>`;
}

/** Android tints every opaque pixel alike, so the letter is cut out and a gap parts the tiles. */
function stencilTile({ transform, letterPath }: MarkTile): string {
  return `<g transform="${transform}">
    <path d="${TILE_PATH}" fill="white" stroke="black" stroke-width="8" paint-order="stroke"/>
    <path d="${letterPath}" fill="black"/>
  </g>`;
}

function iconPage({ share, background = 'none', monochrome }: Icon): string {
  const { width, height } = MARK_SIZE;
  const side = width / share;
  const viewBox = [(width - side) / 2, (height - side) / 2, side, side].join(' ');
  const mark = monochrome
    ? `<mask id="stencil">${MARK_TILES.map(stencilTile).join('')}</mask>
       <rect width="${width}" height="${height}" mask="url(#stencil)"/>`
    : MARK_TILES.map(colourTile).join('');
  return `<body style="margin: 0; background: ${background}">
    <svg viewBox="${viewBox}" style="display: block">${mark}</svg>
  </body>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
      await page.setContent(iconPage(icon));
      await page.screenshot({
        path: path.join(APP_FOLDER, icon.file),
        omitBackground: !icon.background,
      });
      console.log(`Drew ${icon.file}`);
    }
  } finally {
    await browser.close();
  }
}

void main();
