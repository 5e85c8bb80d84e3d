import { LANGUAGES, type Language } from '@food-basket/rules';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { Choices } from '@/ui/choices';
import { MenuRow } from '@/ui/menu-row';
import { Sheet } from '@/ui/sheet';
import { useTexts } from './texts';
import { useUpdateProfile } from './use-update-profile';

const ownNames = { en: 'English', es: 'Español', fr: 'Français', de: 'Deutsch' };

export function LanguageRow({ choice }: { choice: Language | null }) {
  const t = useTexts();
  const [open, setOpen] = useState(false);
  const update = useUpdateProfile(t('language'));
  const names = { ...ownNames, device: t('deviceLanguage') };
  const value = choice ?? 'device';

  return (
    <>
      <MenuRow
        icon={Languages}
        label={t('language')}
        detail={names[value]}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('language')} onClose={() => setOpen(false)}>
          <Choices
            label={t('language')}
            value={value}
            disabled={update.disabled}
            options={(['device', ...LANGUAGES] as const).map((key) => ({
              value: key,
              label: names[key],
            }))}
            onChoose={(key) => {
              setOpen(false);
              update.send({ body: { language: key === 'device' ? null : key } });
            }}
          />
        </Sheet>
      )}
    </>
  );
}
