import { useState } from 'react';
import { useLocation, useNavigationType } from 'react-router';

const kept = new Map<string, string>();

/** State that is there again on going back to its page. It holds names, so it stays out of the address. */
export function useKept(name: string, initial = '') {
  const key = `${useLocation().pathname} ${name}`;
  const isBack = useNavigationType() === 'POP';
  const state = useState((isBack && kept.get(key)) || initial);
  kept.set(key, state[0]);
  return state;
}
