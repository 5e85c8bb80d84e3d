import type { Basket } from '@food-basket/api';
import { useRead } from '@/data/use-read';
import { useWrite } from '@/data/use-write';
import { pickupPointOptions } from '@/features/profile/pickup-points';
import { Choices } from '@/ui/choices';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { showSuccess } from '@/ui/toast';
import { useTexts } from './texts';

export function MoveSheet({ basket, onClose }: { basket: Basket; onClose: () => void }) {
  const t = useTexts();
  const params = { id: basket.id };
  const points = useRead('listBasketPickupPoints', { params });
  const move = useWrite('moveBasket', {
    action: t('moveTitle'),
    onDone({ pickup_point_name }) {
      onClose();
      showSuccess(t('moved', { name: pickup_point_name ?? '' }));
    },
    // A toast would be hidden behind the sheet.
    onRefused: () => void onClose(),
  });

  return (
    <Sheet title={t('moveTitle')} onClose={onClose}>
      <Loaded read={points}>
        {({ items }) => (
          <Choices
            label={t('moveTitle')}
            value={basket.pickup_point_id}
            disabled={move.disabled}
            options={pickupPointOptions(items)}
            onChoose={(pickup_point_id) => move.send({ params, body: { pickup_point_id } })}
          />
        )}
      </Loaded>
      <Text variant="detail" color="muted">
        {t('moveHint')}
      </Text>
    </Sheet>
  );
}
