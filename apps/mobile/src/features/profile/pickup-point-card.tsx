import type { List, PickupPoint, Profile } from '@food-basket/api';
import { useState } from 'react';
import { describeError } from '@/data/errors';
import type { Read } from '@/data/use-read';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Card } from '@/ui/card';
import { Choices } from '@/ui/choices';
import { Loading } from '@/ui/states';
import { Heading, Text } from '@/ui/text';
import { showSuccess } from '@/ui/toast';
import { pickupPointOptions } from './pickup-points';
import { useTexts } from './texts';
import { useClosureQuestion } from './use-closure-question';
import { useUpdateProfile } from './use-update-profile';

/** A longer list would bury the rest of Profile, so it opens on request. */
const LISTED_AT_ONCE = 8;

type Props = { points: Read<List<PickupPoint>>; profile: Profile };

export function PickupPointCard({ points, profile }: Props) {
  const t = useTexts();
  const update = useUpdateProfile(t('pickupPoint'), () => showSuccess(t('pickupPointSaved')));
  const items = points.data?.items;
  const chosen = items?.find(({ id }) => id === profile.pickup_point_id);
  const [opened, setOpened] = useState(false);
  const isFolded = chosen && !opened && (items?.length ?? 0) > LISTED_AT_ONCE;
  const mayMoveTo = useClosureQuestion(profile);

  async function choose(pickup_point_id: string | null) {
    const point = items?.find(({ id }) => id === pickup_point_id);
    if (point && (await mayMoveTo(point))) update.send({ body: { pickup_point_id } });
  }

  return (
    <Card>
      <Heading>{t('pickupPoint')}</Heading>
      {!items && (points.error ? <Callout title={describeError(points.error)} /> : <Loading />)}
      {items && !chosen && <Callout title={t(items.length ? 'choosePoint' : 'noPoints')} />}
      <Choices
        label={t('pickupPoint')}
        value={profile.pickup_point_id}
        disabled={update.disabled}
        options={pickupPointOptions(isFolded ? [chosen] : (items ?? []))}
        onChoose={choose}
      />
      {isFolded && (
        <Button kind="secondary" label={t('otherPoints')} onPress={() => setOpened(true)} />
      )}
      <Text variant="caption" color="muted">
        {t(profile.role === 'member' ? 'movesBaskets' : 'keepsOrders')}
      </Text>
    </Card>
  );
}
