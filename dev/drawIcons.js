/** Draws the files in app/assets from the mark. Run it after changing the mark or its green. */
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { MARK } from '../app/src/constants/mark.js';
import { chromiumOptions } from './chromium.js';

const { expo } = JSON.parse(await readFile(new URL('../app/app.json', import.meta.url)));

const ICONS = [
  { name: 'icon', size: 1024, ground: expo.primaryColor },
  { name: 'favicon', size: 96, ground: expo.primaryColor, corner: 24 },
  // Android crops an adaptive icon to its middle two thirds.
  { name: 'adaptive-icon', size: 1024, margin: 22 },
  { name: 'splash', size: 1024, margin: 6 },
];

const browser = await chromium.launch(chromiumOptions());
for (const { name, size, ground = 'none', corner = 0, margin = 0 } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const side = 100 + 2 * margin;
  await page.setContent(`<body style="margin:0">
    <svg viewBox="${-margin} ${-margin} ${side} ${side}" style="display:block">
      <rect width="100" height="100" rx="${corner}" fill="${ground}"/>
      <path d="${MARK.path}" stroke="white" stroke-width="${MARK.strokeWidth}" stroke-linecap="round"/>
    </svg>`);
  const path = fileURLToPath(new URL(`../app/assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
