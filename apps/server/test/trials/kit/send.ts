import { pathOf } from '@food-basket/api';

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
