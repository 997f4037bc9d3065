// Draws the app's icons from mark.svg: node app/assets/render.mjs PATH_TO_CHROMIUM
import { readFileSync } from 'node:fs';
import { argv } from 'node:process';
import { fileURLToPath, URL } from 'node:url';
import { chromium } from 'playwright-core';

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));
const CANVAS = '#211D1D';

// `share` is the mark's part of the width. Android may crop an adaptive icon to a circle of 61%.
const PICTURES = [
  { name: 'icon.png', size: 1024, share: 68, background: CANVAS },
  { name: 'adaptive-icon.png', size: 1024, share: 50 },
  { name: 'splash.png', size: 512, share: 80 },
  { name: 'notification-icon.png', size: 96, share: 100, color: '#FFF' },
  { name: 'favicon.png', size: 96, share: 84, background: CANVAS, rounding: 22 },
];

const mark = readFileSync(beside('mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: argv[2] });
const page = await browser.newPage();
for (const { name, size, share, background = 'none', color, rounding = 0 } of PICTURES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      body { margin: 0 }
      main { height: 100vh; display: grid; place-items: center }
      main { background: ${background}; border-radius: ${rounding}% }
      svg { width: ${share}%; ${color ? `color: ${color}` : ''} }
    </style>
    <main>${mark}</main>`);
  await page.screenshot({ path: beside(name), omitBackground: true });
}
await browser.close();
