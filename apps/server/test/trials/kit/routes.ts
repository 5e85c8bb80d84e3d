import { pathOf } from '@food-basket/api';
import { allEndpoints } from '@food-basket/api/staff';
import { beforeAll } from 'vitest';
import { startCoop } from '../../kit/index.ts';
import { startMailbox } from '../../kit/mailbox.ts';

export function routesWhere(wanted = (_endpoint) => true) {
  return Object.keys(allEndpoints).filter((name) => wanted(allEndpoints[name]));
}

/** One server for a whole file: every example brings its own people and records. */
export function sharedCoop() {
  const coop = {};
  beforeAll(async () => {
    const mailbox = await startMailbox();
    Object.assign(coop, await startCoop({ env: { SMTP_URL: mailbox.url } }));
    return () => Promise.all([coop.close(), mailbox.stop()]);
  });
  return coop;
}

/** Unlike the typed client it sends anything. A body that is text or bytes goes as it is. */
export async function send(coop, endpoint, request, token, headers = {}) {
  const { body } = request;
  const isFile = body instanceof Uint8Array;
  const response = await fetch(coop.url + (request.path ?? pathOf(endpoint, request)), {
    method: endpoint.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && {
        'content-type': `application/${isFile ? 'octet-stream' : 'json'}`,
      }),
      ...headers,
    },
    body: isFile || typeof body === 'string' ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(30_000),
  });
  return { status: response.status, text: await response.text() };
}
