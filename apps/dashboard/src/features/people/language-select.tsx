import { type Language, pickLanguage } from '@food-basket/rules';
import { NativeSelect } from '@mantine/core';
import { useLocalStorage } from '@mantine/hooks';

const NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Spanish',
  fr: 'French',
  de: 'German',
};

/** A co-op invites nearly everyone in one language, so this browser remembers the last. */
export function useInvitationLanguage() {
  const [language, setLanguage] = useLocalStorage<Language>({
    key: 'food-basket.invitation-language',
    defaultValue: pickLanguage(navigator.languages),
    getInitialValueInEffect: false,
  });
  const select = (
    <NativeSelect
      label="Language of the invitation"
      data={Object.entries(NAMES).map(([value, label]) => ({ value, label }))}
      value={language}
      onChange={(event) => setLanguage(event.currentTarget.value as Language)}
    />
  );
  return { language, select };
}
