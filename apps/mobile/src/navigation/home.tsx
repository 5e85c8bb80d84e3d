import { Redirect } from 'expo-router';
import { useProfile } from '@/data/session';

const homes = { member: '/baskets', trade: '/pos' } as const;

/** Leads to the first tab of the person's role. */
export function Home() {
  const profile = useProfile();
  return <Redirect href={profile ? homes[profile.role] : '/sign-in'} />;
}
