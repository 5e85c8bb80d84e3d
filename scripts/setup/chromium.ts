import { existsSync } from 'node:fs';
import { findOnPath, installFromDebian, runTool } from './commands.ts';

/** The system's Chromium or Chrome. Without one, Playwright uses its own. */
export function findChromium() {
  return [
    process.env.CHROMIUM_PATH,
    ...['chromium', 'chromium-browser', 'google-chrome'].map(findOnPath),
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ].find((path) => path && existsSync(path));
}

/** Chromium with no window, which is much quicker to test in but has no notifications. */
export const findHeadlessShell = () =>
  (!process.env.CHROMIUM_PATH && findOnPath('chromium-headless-shell')) || findChromium();

export async function ensureChromium() {
  if (findChromium() || (await installFromDebian('chromium', 'chromium-headless-shell'))) return;
  await runTool('playwright', ['install', 'chromium'], { isSetup: true });
}
