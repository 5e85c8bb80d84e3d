import { expect, onTestFinished } from 'vitest';
import { startCoop, test } from '../kit/index.ts';

test('pages, answers and refusals all carry the security headers', async ({ coop }) => {
  for (const path of ['/app/', '/admin/', '/coop', '/orders', '/nowhere']) {
    const { headers } = await fetch(coop.url + path);
    expect(headers.get('content-security-policy').split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'self'",
        "script-src 'self'",
        "object-src 'none'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
      ]),
    );
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('referrer-policy')).toBe('no-referrer');
    expect(headers.get('access-control-allow-origin')).toBeNull();
  }
});

test('plain HTTP is not told to upgrade, and personal answers are not cached', async ({ coop }) => {
  const { headers } = await fetch(`${coop.url}/auth/session`, {
    headers: { authorization: `Bearer ${coop.staff.token}` },
  });
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  expect(headers.get('strict-transport-security')).toBeNull();
  expect(headers.get('cache-control')).toBe('no-store');
});

test.each([
  ['', '127.0.0.1'],
  ['true', '127.0.0.3'],
  ['2', '127.0.0.2'],
])(
  'with TRUST_PROXY=%s a caller cannot choose the address that limits count',
  async (TRUST_PROXY, address) => {
    const coop = await startCoop({ empty: true, env: { TRUST_PROXY } });
    onTestFinished(() => coop.close());
    await fetch(`${coop.url}/auth/sign-in`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'x-forwarded-for': '127.0.0.99, 127.0.0.2, 127.0.0.3',
      },
      body: JSON.stringify({ email: 'nobody@example.org', password: 'a wrong guess' }),
    });
    const counted = coop.services.db.reader.selectFrom('sign_in_failure').select('address');
    expect(await counted.execute()).toEqual([{ address }]);
  },
);
