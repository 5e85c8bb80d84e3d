import { Activity, type ReactNode, useState } from 'react';
import { SWRConfig, type SWRConfiguration } from 'swr';
import { CoopProvider } from '../../data/coop.tsx';
import { isRefusal } from '../../data/errors.ts';
import { EXPIRED, useToken } from '../../data/token.ts';
import { hasUnsavedWork } from '../../ui/form/leave-warning.ts';
import { SignInPage } from './sign-in-page.tsx';

const swr: SWRConfiguration = {
  provider: () => new Map(),
  shouldRetryOnError: (error) => !isRefusal(error),
};

/**
 * Asks for a sign-in in place of the page. The page and its cache end with their session, unless
 * that expired with something unsaved: then they wait, hidden, for the next sign-in.
 */
export function StaffOnly({ children }: { children: ReactNode }) {
  const token = useToken();
  const [last, setLast] = useState({ token, pageKey: token });
  if (last.token !== token) {
    const waits = token === EXPIRED ? hasUnsavedWork() : token && last.token === EXPIRED;
    setLast({ token, pageKey: (waits && last.pageKey) || token });
  }
  return (
    <>
      {!token && <SignInPage hasExpired={token === EXPIRED} />}
      {last.pageKey && (
        <SWRConfig key={last.pageKey} value={swr}>
          <Activity mode={token ? 'visible' : 'hidden'}>
            <CoopProvider>{children}</CoopProvider>
          </Activity>
        </SWRConfig>
      )}
    </>
  );
}
