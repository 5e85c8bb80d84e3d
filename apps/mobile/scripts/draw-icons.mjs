// Draws every icon in assets/ from mark.svg: node apps/mobile/scripts/draw-icons.mjs
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { palette } from '@food-basket/pictures';
import { chromium } from '@playwright/test';

const asset = (name) => fileURLToPath(new URL(`../assets/${name}`, import.meta.url));
const mark = readFileSync(asset('mark.svg'), 'utf8');
const square = `background: ${palette.light.leaf}`;
const rounded = `${square}; border-radius: 23%`;
const silhouette = 'filter: brightness(0) invert(1)';

// Launchers crop adaptive and maskable icons, so the mark is smaller there.
const icons = [
  { name: 'icon', size: 1024, scale: 82, style: square },
  { name: 'icon-192', size: 192, scale: 72, style: square },
  { name: 'icon-512', size: 512, scale: 72, style: square },
  { name: 'adaptive-icon', size: 1024, scale: 56, style: '' },
  { name: 'monochrome-icon', size: 1024, scale: 56, style: silhouette },
  { name: 'notification-icon', size: 96, scale: 100, style: silhouette },
  { name: 'splash-icon', size: 512, scale: 82, style: rounded },
  { name: 'favicon', size: 64, scale: 94, style: rounded },
];

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM ?? '/usr/bin/chromium',
});
for (const { name, size, scale, style } of icons) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>body { margin: 0 } svg { width: ${scale}% }</style>
    <div style="height: 100vh; display: grid; place-items: center; ${style}">${mark}</div>`);
  await page.screenshot({ path: asset(`${name}.png`), omitBackground: true });
}
await browser.close();
