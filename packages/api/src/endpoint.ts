import type { Infer, Schema } from './schema.ts';

/** Who may call. `profile` is a member or a trade client; `signed-in` takes in staff too. */
export type Access = 'anyone' | 'signed-in' | 'profile' | 'member' | 'trade' | 'staff';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  summary: string;
  query?: Schema<object>;
  body?: Schema<object>;
  answer: Schema<unknown>;
  /** The request or the answer holds a password, a token or a link's secret, so neither is stored. */
  secret?: true;
  /** A POST that changes nothing, such as a preview. The audit log passes over it. */
  readOnly?: true;
  /** In bytes, where the default is too small. */
  bodyLimit?: number;
}

export type Endpoints = Record<string, Endpoint>;

/** Keeps each endpoint's exact path and schemas in the type. */
export function defineEndpoints<const T extends Endpoints>(endpoints: T): T {
  return endpoints;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type QueryOf<E extends Endpoint> = E extends { query: infer S } ? Infer<S> : undefined;
export type BodyOf<E extends Endpoint> = E extends { body: infer S } ? Infer<S> : undefined;
export type AnswerOf<E extends Endpoint> = Infer<E['answer']>;

/** A part may be left out when it has nothing that is required. */
type Part<Key extends string, Value> = [Value] extends [undefined]
  ? { [K in Key]?: undefined }
  : Record<never, never> extends Value
    ? { [K in Key]?: Value }
    : { [K in Key]: Value };

export type RequestOf<E extends Endpoint> = Part<'params', ParamsOf<E>> &
  Part<'query', QueryOf<E>> &
  Part<'body', BodyOf<E>>;
