import type { Coop } from '@food-basket/api';
import { createContext, type ReactNode, use, useMemo } from 'react';
import { Loaded } from '../ui/states.tsx';
import { createFormat, type Format } from './format.ts';
import { useRead } from './use-read.ts';

const CoopContext = createContext<{ coop: Coop; format: Format } | null>(null);

export function CoopProvider({ children }: { children: ReactNode }) {
  // Polled so that `today` moves on in a tab left open overnight.
  const query = useRead('getCoop', {}, { refreshInterval: 300_000 });
  const coop = query.data;
  const value = useMemo(() => coop && { coop, format: createFormat(coop) }, [coop]);
  if (!value) return <Loaded query={query}>{() => null}</Loaded>;
  return <CoopContext value={value}>{children}</CoopContext>;
}

function useCoopContext() {
  const value = use(CoopContext);
  if (!value) throw new Error('This page needs a CoopProvider around it');
  return value;
}

/** The co-op's name, zone and currency, and today's date there. */
export const useCoop = () => useCoopContext().coop;

/** Money and dates, in the co-op's currency and zone. */
export const useFormat = () => useCoopContext().format;
