import { withPassword } from '../app/my-account.ts';
import { defineEndpoints } from '../endpoint.ts';
import { anyText, flag, nothing, object, text } from '../schema.ts';

export const signInSecurityEndpoints = defineEndpoints({
  getSignInSecurity: {
    method: 'GET',
    path: '/staff/sign-in',
    access: 'staff',
    summary: 'Whether the caller signs in with two steps',
    answer: object({ two_step: flag }),
  },
  startTwoStep: {
    method: 'POST',
    path: '/staff/sign-in/two-step/start',
    access: 'staff',
    summary: 'Make a key for an authenticator app; it counts once a code has confirmed it',
    body: withPassword,
    answer: object({ key: anyText, qr_code: anyText }),
    secret: true,
  },
  confirmTwoStep: {
    method: 'POST',
    path: '/staff/sign-in/two-step/confirm',
    access: 'staff',
    summary: 'Turn on two-step sign-in, which ends the other sessions',
    body: object({ code: text(20) }),
    answer: nothing,
    secret: true,
  },
  stopTwoStep: {
    method: 'POST',
    path: '/staff/sign-in/two-step/stop',
    access: 'staff',
    summary: 'Turn off two-step sign-in',
    body: withPassword,
    answer: nothing,
    secret: true,
  },
});
