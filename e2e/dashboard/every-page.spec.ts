import { demoPerson, expect, expectAccessible, signInToDashboard, test } from '../kit/index.ts';

test.use({ coopOptions: { demo: 'small' } });

const LOOKS = [
  { name: 'a laptop by day', viewport: { width: 1360, height: 900 }, colorScheme: 'light' },
  { name: 'a tablet by night', viewport: { width: 820, height: 1100 }, colorScheme: 'dark' },
];

for (const { name, viewport, colorScheme } of LOOKS) {
  test.describe(name, () => {
    test.use({ viewport, colorScheme, reducedMotion: 'reduce' });

    test('every page in the navigation loads, fits and is accessible', async ({ page }) => {
      test.slow();
      await signInToDashboard(page, demoPerson('staff'), '/admin/handbook');
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      const labels = await page.locator('nav[aria-label=Pages] a').allTextContents();
      expect(labels.join()).toContain('Products');

      for (const label of labels.map((text) => text.trim())) {
        await test.step(label, async () => {
          const before = await page.title();
          if (viewport.width < 1000) await page.getByRole('button', { name: 'Menu' }).click();
          await page
            .getByRole('navigation', { name: 'Pages' })
            .getByRole('link', { name: label, exact: true })
            .click();
          await expect(page).not.toHaveTitle(before);
          await expect(page.getByRole('dialog')).toBeHidden();
          await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
          await expect(page.getByRole('button', { name: 'Try again' })).toHaveCount(0);
          expect(
            await page.evaluate(() => document.documentElement.scrollWidth),
          ).toBeLessThanOrEqual(viewport.width);
          await expectAccessible(page);
        });
      }
    });
  });
}
