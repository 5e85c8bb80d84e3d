import type {
  AnswerOf,
  BodyOf,
  Endpoint,
  Endpoints,
  ParamsOf,
  Profile,
  QueryOf,
} from '@food-basket/api';
import type { AllEndpoints } from '@food-basket/api/staff';
import type { Language } from '@food-basket/rules';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import type { Caller } from '../features/accounts/sessions.ts';
import type { Services } from '../services.ts';
import type { Caching } from './cached-answer.ts';

/** A request that has passed its endpoint's access rule and schemas. */
export interface Call<E extends Endpoint> {
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  caller: E['access'] extends 'anyone' ? undefined : Caller;
  profile: E['access'] extends 'profile' | 'member' | 'trade' ? Profile : Profile | null;
  language: Language;
}

export interface DirectCall<E extends Endpoint> extends Call<E> {
  services: Services;
  request: FastifyRequest;
  reply: FastifyReply;
  read<T>(work: (context: Context) => Promise<T>): Promise<T>;
  /** For the lists that every phone keeps asking for. Return what it gives unchanged. */
  cached(caching: Caching<AnswerOf<E>>, load: () => Promise<AnswerOf<E>>): Promise<AnswerOf<E>>;
  /**
   * The call's one transaction, under its Idempotency-Key and, for staff, with its audit entry. A
   * secret endpoint is replayed only if its answer holds no secret and it gives the rest of its body.
   */
  write(
    work: (context: Context) => Promise<AnswerOf<E>>,
    replay?: { withoutSecret: object },
  ): Promise<AnswerOf<E>>;
}

/**
 * A plain handler runs in a transaction, unless its endpoint is a GET. A direct one chooses for
 * itself, for slow work (hashing, parsing) that must stay outside the transaction, or to set headers.
 */
export type Handler<E extends Endpoint> =
  | ((context: Context, call: Call<E>) => Promise<AnswerOf<E>>)
  | { direct: (call: DirectCall<E>) => Promise<AnswerOf<E>> };

export type Handlers<T extends Endpoints> = { [Name in keyof T]: Handler<T[Name]> };

/** One feature's share of the handlers: `{ ... } satisfies Routes`. */
export type Routes = Partial<Handlers<AllEndpoints>>;
