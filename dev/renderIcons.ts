// Renders the PNG icons from assets/mark.svg. Run it with `npx tsx dev/renderIcons.ts`.
import fs from 'node:fs/promises';
import path from 'node:path';

import { colors } from '../src/constants/theme';
import { launchChromium } from './browser/launchChromium';

const ASSET_DIRECTORY = path.resolve(__dirname, '../assets');

interface IconImage {
  name: string;
  size: number;
  /** The width of the mark as a fraction of `size`. */
  scale: number;
  isOpaque?: boolean;
  isWhite?: boolean;
}

const IMAGES: IconImage[] = [
  { name: 'icon', size: 1024, scale: 0.7, isOpaque: true },
  { name: 'icon-tinted', size: 1024, scale: 0.7, isOpaque: true, isWhite: true },
  // A launcher shows only the central 66 of 108 dp with certainty.
  { name: 'adaptive-icon', size: 1024, scale: 0.44 },
  { name: 'adaptive-icon-monochrome', size: 1024, scale: 0.44, isWhite: true },
  { name: 'notification-icon', size: 96, scale: 0.92, isWhite: true },
  { name: 'splash', size: 720, scale: 1 },
];

function createPage(mark: string, { scale, isOpaque, isWhite }: IconImage): string {
  return `<style>
    body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${isOpaque ? colors.background : 'none'}; }
    svg { width: ${scale * 100}vw; filter: ${isWhite ? 'brightness(0) invert(1)' : 'none'}; }
  </style>${mark}`;
}

async function renderIcons(): Promise<void> {
  const mark = await fs.readFile(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await launchChromium();
  try {
    for (const image of IMAGES) {
      const page = await browser.newPage({ viewport: { width: image.size, height: image.size } });
      await page.setContent(createPage(mark, image));
      await page.screenshot({
        path: path.join(ASSET_DIRECTORY, `${image.name}.png`),
        omitBackground: !image.isOpaque,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
