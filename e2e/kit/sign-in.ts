import { expect, type Page } from '@playwright/test';
import { DEMO_PASSWORD, DEMO_SIGN_INS } from '../../apps/server/src/demo/people.ts';

interface Person {
  email: string;
  password: string;
}

/** The demo's `member`, `chef` or `staff`. */
export function demoPerson(who: keyof typeof DEMO_SIGN_INS): Person {
  return { email: DEMO_SIGN_INS[who], password: DEMO_PASSWORD };
}

async function signIn(page: Page, { email, password }: Person, address: string) {
  await page.goto(address);
  const passwordField = page.locator('input[type=password]');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await passwordField.fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(passwordField).toBeHidden();
}

export const signInToApp = (page: Page, person: Person, address = '/app/') =>
  signIn(page, person, address);

export const signInToDashboard = (page: Page, person: Person, address = '/admin/') =>
  signIn(page, person, address);
