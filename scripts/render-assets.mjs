// Renders the icons in assets/ from assets/logo.svg. Set CHROMIUM_PATH to the Chromium executable.
import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

const logo = await readFile('assets/logo.svg', 'utf8');
const shapes = logo.replace(/<\/?svg[^>]*>/g, '');
const fullBleedShapes = shapes.replace(/ rx="\d+"/, '');
// Android tints these icons by their alpha channel, so the blue parts become transparent.
const silhouette = `<mask id="mark">${fullBleedShapes.replaceAll('#2563EB', '#000')}</mask>
  <rect width="96" height="96" fill="#fff" mask="url(#mark)"/>`;

const ICONS = [
  { name: 'icon', size: 1024, viewBox: '0 0 96 96', content: fullBleedShapes },
  { name: 'splash-icon', size: 512, viewBox: '0 0 96 96', content: shapes },
  // A launcher shows the central two thirds of an adaptive icon.
  { name: 'adaptive-icon', size: 432, viewBox: '-24 -24 144 144', content: silhouette },
  { name: 'notification-icon', size: 96, viewBox: '19 19 64 64', content: silhouette },
];

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage();
for (const { name, size, viewBox, content } of ICONS) {
  await page.setContent(
    `<svg width="${size}" height="${size}" viewBox="${viewBox}">${content}</svg>`,
  );
  await page.locator('svg').screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
