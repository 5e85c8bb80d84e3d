import { type Access, Refusal } from '@food-basket/api';
import type { FastifyRequest } from 'fastify';
import type { Remember } from '../db/read-cache.ts';
import { type Caller, findCaller } from '../features/accounts/sessions.ts';
import type { Services } from '../services.ts';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
    remember: Remember;
  }
}

const ADMITS: Record<Exclude<Access, 'anyone'>, (caller: Caller) => boolean> = {
  'signed-in': () => true,
  profile: ({ profile }) => profile !== null,
  member: ({ profile }) => profile?.role === 'member',
  trade: ({ profile }) => profile?.role === 'trade',
  staff: ({ user }) => user.is_staff,
};

export async function identify(
  { db, clock }: Services,
  request: FastifyRequest,
): Promise<Caller | undefined> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) return undefined;
  const now = clock().toISOString();
  return request.remember(`caller ${token}`, () => findCaller(db.reader, token, now), {
    isCurrent: (caller) => caller !== undefined && now < caller.expiresAt,
  });
}

export function admit(access: Access, caller: Caller | undefined): void {
  if (access === 'anyone') return;
  if (!caller) throw new Refusal('unauthorized', 'Sign in to continue');
  if (!ADMITS[access](caller)) throw new Refusal('forbidden', 'This account may not do that');
}
