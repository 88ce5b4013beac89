// Draws the app's icons into app/assets. Run it with `npx tsx scripts/draw-icons.mjs`.
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

import { chromiumPath } from '../e2e/support/chromium.ts';

const MINT = '#33DDA0';

const ground = cornerRadius => `
  <linearGradient id="ground" x2="0.6" y2="1">
    <stop stop-color="#2A2170"/><stop offset="0.55" stop-color="#1A2F55"/><stop offset="1" stop-color="#0D4F40"/>
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="url(#ground)"/>`;

/** A funnel of two stages that ends in a clinic's cross. */
const mark = (scale, [top, middle, cross] = ['#8EC5FF', '#7FE3EA', MINT]) => `
  <g transform="scale(${scale})" stroke-width="11" stroke-linecap="round">
    <path d="M-27 -25H27" stroke="${top}"/>
    <path d="M-18 -8.5H18" stroke="${middle}"/>
    <path d="M-9.5 17.5H9.5M0 8V27" stroke="${cross}"/>
  </g>`;

const WHITE = ['#FFF', '#FFF', '#FFF'];

const ICONS = {
  icon: [1024, ground(0) + mark(0.95)],
  // Android masks the outer third of an adaptive icon.
  'android-foreground': [1024, mark(0.68)],
  'android-background': [256, ground(0)],
  splash: [512, ground(22) + mark(0.95)],
  favicon: [96, ground(22) + mark(1.1)],
  notification: [96, mark(1.3, WHITE)],
};

const browser = await chromium.launch({ executablePath: chromiumPath() });
for (const [name, [size, drawing]] of Object.entries(ICONS)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="-50 -50 100 100" style="display:block">${drawing}</svg>`
  );
  const path = fileURLToPath(new URL(`../app/assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
