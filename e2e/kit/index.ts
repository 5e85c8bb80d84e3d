export { expect } from '@playwright/test';
export { OCTOBER, PASSWORD } from '../../apps/server/test/kit/makers.ts';
export { LAN_HOST } from './devices.ts';
export { test } from './fixtures.ts';
export { expectAccessible, expectNothingCutOff, screenshot, useLargeText } from './looks.ts';
export { linkIn, testWithMail } from './mail.ts';
export { demoPerson, signInToApp, signInToDashboard } from './sign-in.ts';
