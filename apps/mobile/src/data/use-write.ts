import type { AnswerOf, AnyRequest, AppEndpoints, RequestOf } from '@food-basket/api';
import { useEffect, useRef } from 'react';
import { newKey } from '@/device/new-key';
import { useOffline } from './call';
import type { WriteName } from './write-effects';
import { announce, type Handlers, pendingWrites, send, useSendingKeys } from './writes';

/**
 * A write that can never act twice. `action` is the button's label, for "not confirmed" messages.
 * Every success and refusal refreshes the screens. The request is stored on the phone, so one that
 * holds a password goes through `call` instead.
 */
export function useWrite<Name extends WriteName>(
  name: Name,
  options: { action: string } & Handlers<AnswerOf<AppEndpoints[Name]>>,
) {
  const offline = useOffline();
  const pending = pendingWrites.useValue().filter((write) => write.name === name);
  const sendingKeys = useSendingKeys();
  const busy = pending.some((write) => sendingKeys.includes(write.key));

  // An answer may come long after the press, when the screen has changed or gone.
  const latest = useRef<typeof options | null>(options);
  useEffect(() => {
    latest.current = options;
    return () => {
      latest.current = null;
    };
  });

  return {
    busy,
    disabled: offline || busy,
    send(request: RequestOf<AppEndpoints[Name]>, contents?: string) {
      const given = request as AnyRequest;
      // Pressing again after no answer keeps the key, in case the first attempt is still on its way.
      const earlier = pendingWrites
        .get()
        .find((write) => write.name === name && write.request.params?.id === given.params?.id);
      const key = earlier?.key ?? newKey();
      const write = { key, name, request: given, action: options.action, contents };
      return send(write, {
        onDone(answer) {
          if (latest.current) latest.current.onDone?.(answer as AnswerOf<AppEndpoints[Name]>);
          else if (options.onDone) announce(write);
        },
        onRefused: (refusal) => latest.current?.onRefused?.(refusal),
      });
    },
  };
}
