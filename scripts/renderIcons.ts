/** Renders the icons and splash images in assets/ from assets/mark.svg. */
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { darkColors, lightColors } from '../src/utils/palette';
import { CHROMIUM_LAUNCH_OPTIONS } from '../test/e2e/support/browser';

const IMAGE_SIZE = 1024;
/** Android crops an adaptive icon to as little as a circle of 61% of its width. */
const ADAPTIVE_SCALE = 0.58;

interface ImageVariant {
  readonly color: string;
  readonly background?: string;
  readonly scale?: number;
}

const VARIANTS: Record<string, ImageVariant> = {
  icon: {
    color: lightColors.onAccent,
    background: `linear-gradient(color-mix(in oklab, ${lightColors.accent} 82%, white), ${lightColors.accent} 55%, color-mix(in oklab, ${lightColors.accent} 88%, black))`,
  },
  'icon-dark': { color: darkColors.accent },
  'icon-tinted': { color: 'white', background: 'black' },
  'adaptive-foreground': { color: lightColors.onAccent, scale: ADAPTIVE_SCALE },
  splash: { color: lightColors.accent },
  'splash-dark': { color: darkColors.accent },
};

async function renderIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, { color, background = 'none', scale = 1 }] of Object.entries(VARIANTS)) {
    await page.setContent(`<style>
      body { margin: 0; color: ${color}; background: ${background} }
      svg { display: block; scale: ${scale} }
    </style>${mark}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
