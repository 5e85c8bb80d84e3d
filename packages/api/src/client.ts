import type { AnswerOf, Endpoint, Endpoints, RequestOf } from './endpoint.ts';
import { REFUSAL_STATUS, Refusal, type RefusalBody } from './refusals.ts';
import { bytes } from './schema.ts';

export const TIMEOUT_MS = 10_000;

/** No answer came from the server, so a write may or may not have happened. */
export class Unreachable extends Error {
  readonly timedOut: boolean;

  constructor(timedOut: boolean, cause: unknown) {
    super(timedOut ? 'The server took too long to answer' : "Can't reach server", { cause });
    this.timedOut = timedOut;
  }
}

export interface ClientOptions {
  /** With no slash at the end; empty for the page's own origin. */
  baseUrl: string;
  token?: string | null | undefined;
  language?: string;
}

export interface CallOptions {
  idempotencyKey?: string;
  timeoutMs?: number;
}

export type CallArguments<E extends Endpoint> =
  Record<never, never> extends RequestOf<E>
    ? [request?: RequestOf<E>, options?: CallOptions]
    : [request: RequestOf<E>, options?: CallOptions];

export type Client<T extends Endpoints> = <Name extends keyof T>(
  name: Name,
  ...rest: CallArguments<T[Name]>
) => Promise<AnswerOf<T[Name]>>;

export interface AnyRequest {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

/** `client('saveBasket', { params, body })` gives the answer, or throws Refusal or Unreachable. */
export function createClient<T extends Endpoints>(endpoints: T, options: ClientOptions): Client<T> {
  return ((name: string, request?: AnyRequest, callOptions?: CallOptions) =>
    callEndpoint(endpoints[name] as Endpoint, request ?? {}, {
      ...options,
      ...callOptions,
    })) as Client<T>;
}

export function pathOf(endpoint: Endpoint, { params = {}, query = {} }: AnyRequest): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const given = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
  return given.length > 0 ? `${path}?${new URLSearchParams(given)}` : path;
}

async function callEndpoint(
  endpoint: Endpoint,
  request: AnyRequest,
  options: ClientOptions & CallOptions,
): Promise<unknown> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), options.timeoutMs ?? TIMEOUT_MS);
  try {
    const response = await fetch(options.baseUrl + pathOf(endpoint, request), {
      method: endpoint.method,
      headers: headersFor(endpoint, options),
      body: bodyFor(endpoint, request),
      signal: timeout.signal,
    });
    if (!response.ok) throw toRefusal((await response.json()) as RefusalBody);
    return endpoint.answer === bytes
      ? new Uint8Array(await response.arrayBuffer())
      : await response.json();
  } catch (error) {
    throw error instanceof Refusal ? error : new Unreachable(timeout.signal.aborted, error);
  } finally {
    clearTimeout(timer);
  }
}

function headersFor(endpoint: Endpoint, options: ClientOptions & CallOptions) {
  const headers: Record<string, string> = {};
  if (options.token) headers.authorization = `Bearer ${options.token}`;
  if (options.language) headers['accept-language'] = options.language;
  if (options.idempotencyKey) headers['idempotency-key'] = options.idempotencyKey;
  if (endpoint.body) {
    headers['content-type'] =
      endpoint.body === bytes ? 'application/octet-stream' : 'application/json';
  }
  return headers;
}

function bodyFor(endpoint: Endpoint, { body = {} }: AnyRequest) {
  if (!endpoint.body) return null;
  return endpoint.body === bytes ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body);
}

function toRefusal({ error, message, ...details }: RefusalBody): Error {
  // A proxy's error page is not the server's answer.
  return error in REFUSAL_STATUS ? new Refusal(error, message, details) : new Error(message);
}
