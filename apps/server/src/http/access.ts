import { type Access, Refusal } from '@food-basket/api';
import type { FastifyRequest } from 'fastify';
import type { Remember } from '../db/read-cache.ts';
import { type Caller, findCaller, keepAlive } from '../features/accounts/sessions.ts';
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
  services: Services,
  request: FastifyRequest,
): Promise<Caller | undefined> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) return undefined;
  const now = services.clock().toISOString();
  const caller = await request.remember(
    `caller ${token}`,
    () => findCaller(services.db.reader, token, now),
    {
      isCurrent: (known) => known !== undefined && now < known.expiresAt,
    },
  );
  if (!caller) return undefined;
  // A full disk must not stop reading.
  await keepAlive(services, caller, now).catch((err) =>
    request.log.error({ err }, 'session not kept alive'),
  );
  return caller;
}

export function admit(access: Access, caller: Caller | undefined): void {
  if (access === 'anyone') return;
  if (!caller) throw new Refusal('unauthorized', 'Sign in to continue');
  if (!ADMITS[access](caller)) throw new Refusal('forbidden', 'This account may not do that');
}
