import { setProfile } from '@/data/session';
import { useWrite } from '@/data/use-write';
import { afterWrite } from '@/data/write-effects';
import { speak } from '@/i18n';

afterWrite('updateProfile', (profile) => {
  // At once, so that the lists that are read next come in the new language.
  speak(profile.language);
  setProfile(profile);
});

export const useUpdateProfile = (action: string, onDone?: () => void) =>
  useWrite('updateProfile', { action, onDone });
