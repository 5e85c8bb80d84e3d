import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import { useRead } from '@/data/use-read';
import { useWrite } from '@/data/use-write';
import { edits } from '@/features/pos/selection';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { useTexts } from './texts';

export function DuplicateButton({ id }: { id: string }) {
  const t = useTexts();
  const hasSaved = useRead('listOrders').data?.saved_order_id;
  const duplicating = useWrite('duplicateOrder', {
    action: t('duplicate'),
    onDone: () => router.dismissTo('/pos'),
  });

  async function ask() {
    const details = [t(hasSaved ? 'replacesSaved' : 'opensInPos')];
    if (edits.get()?.lines.length) details.push(t('replacesSelection'));
    if (
      await confirm({ title: t('duplicateQuestion'), details, confirmLabel: t('confirmDuplicate') })
    ) {
      duplicating.send({ params: { id } });
    }
  }

  return (
    <Button
      grow
      icon={Copy}
      label={t('duplicate')}
      busy={duplicating.busy}
      disabled={duplicating.disabled}
      onPress={ask}
    />
  );
}
