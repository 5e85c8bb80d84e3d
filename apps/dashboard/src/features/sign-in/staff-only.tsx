import type { ReactNode } from 'react';
import { SWRConfig, type SWRConfiguration } from 'swr';
import { CoopProvider } from '../../data/coop.tsx';
import { isRefusal } from '../../data/errors.ts';
import { useToken } from '../../data/token.ts';
import { SignInPage } from './sign-in-page.tsx';

const swr: SWRConfiguration = {
  provider: () => new Map(),
  shouldRetryOnError: (error) => !isRefusal(error),
};

/** Asks for a sign-in in place of the page. Each session has its own cache, which ends with it. */
export function StaffOnly({ children }: { children: ReactNode }) {
  const token = useToken();
  if (!token) return <SignInPage />;
  return (
    <SWRConfig key={token} value={swr}>
      <CoopProvider>{children}</CoopProvider>
    </SWRConfig>
  );
}
