import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** A fade that is under way has the wrong contrast, and makes a poor picture. */
function settled(page: Page) {
  return page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter((animation) => animation.effect?.getTiming().iterations !== Infinity)
        .map((animation) => animation.finished),
    ).then(() => undefined),
  );
}

async function seriousViolations(page: Page) {
  await settled(page);
  // Loading axe again takes as long as running it.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  // Legacy mode saves opening a second page for every check; there are no frames to miss.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Fails on each serious or critical violation that axe finds on the page as it is now. */
export async function expectAccessible(page: Page) {
  const found = await seriousViolations(page);
  // A toast can start to fade while axe runs. Contrast that is really poor is found twice.
  const again = found.length > 0 ? await seriousViolations(page) : [];
  const lasting = found.filter(
    (violation) => !violation.startsWith('color-contrast:') || again.includes(violation),
  );
  expect(lasting, `accessibility of ${page.url()}`).toEqual([]);
}

/** Saves NAME-light.png and NAME-dark.png in the folder that SCREENSHOTS names, if it is set. */
export async function screenshot(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Time for the theme to be drawn again.
    await page.waitForTimeout(300);
    await settled(page);
    await page.screenshot({ path: join(folder, `${name}-${colorScheme}.png`) });
  }
}

/** A 320 dp screen with text at 200%. Call it before the app is opened. */
export async function useLargeText(page: Page) {
  await page.setViewportSize({ width: 320, height: 640 });
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

/** Fails on app text that runs off the screen or out of its box. Chips scroll sideways on purpose. */
export async function expectNothingCutOff(page: Page, screen: string) {
  const cutOff = await page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]:not(input)')]
      .filter((text) => text.checkVisibility() && !text.closest('[role=radiogroup]'))
      .filter(
        (text) =>
          text.getBoundingClientRect().right > innerWidth + 1 ||
          text.scrollWidth > text.clientWidth + 1,
      )
      .map((text) => text.textContent),
  );
  expect.soft(cutOff, screen).toEqual([]);
}
