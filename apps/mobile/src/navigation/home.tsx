import { Redirect } from 'expo-router';
import { useProfile } from '@/data/session';

const homes = { member: '/baskets', trade: '/pos' } as const;

/** The first tab of the person's role. */
export function useHome() {
  const profile = useProfile();
  return profile ? homes[profile.role] : '/sign-in';
}

export function Home() {
  return <Redirect href={useHome()} />;
}
