import type { Basket } from '@food-basket/api';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gift from 'lucide-react-native/icons/gift';
import { Pressable, View } from 'react-native';
import { useFormats } from '@/data/use-formats';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, growing, Row } from '@/ui/layout';
import { Picture } from '@/ui/picture';
import { Text } from '@/ui/text';
import { pressedLook, space, useStacked } from '@/ui/theme';
import { CancelButton } from './cancel-button';
import { useEdits } from './edits';
import { useTexts } from './texts';
import { useBasket } from './use-basket';
import { useDeadline } from './use-deadline';

const looks = {
  editable: { ground: 'leaf', ink: 'onLeaf', quiet: 'onLeaf' },
  cancellable: { ground: 'paleLeaf', ink: 'ink', quiet: 'muted' },
  delivered: { ground: 'surface', ink: 'ink', quiet: 'muted' },
  cancelled: { ground: 'stone', ink: 'muted', quiet: 'muted' },
} as const;

const PICTURES_SHOWN = 5;

export function BasketCard({ basket, upcoming }: { basket: Basket; upcoming: Basket[] }) {
  const t = useTexts();
  const { dayTitle, money } = useFormats();
  const deadline = useDeadline(basket);
  const stacked = useStacked();
  const isUnsaved = Object.keys(useEdits(basket.id)).length > 0;
  const { status, is_free } = basket;
  const { ground, ink, quiet } = looks[status];
  const edge = status === 'delivered' ? 'line' : ground;
  const canCancel = status === 'cancellable';

  return (
    <Card
      testID={`basket-${basket.delivery_date}`}
      ground={ground}
      border={is_free ? 'carrot' : edge}
      style={{
        padding: 0,
        gap: 0,
        borderWidth: is_free ? 3 : 1,
        flexDirection: stacked ? 'column' : 'row',
      }}
    >
      <Pressable
        role="button"
        onPress={() => router.push(`/basket/${basket.id}`)}
        style={({ pressed }) => [
          growing,
          { flexBasis: stacked ? 'auto' : 0, padding: space.lg, gap: space.xs },
          pressed && pressedLook,
        ]}
      >
        {(!canCancel || is_free) && (
          <Row wrap>
            {status !== 'cancellable' && (
              <Badge label={t(status)} tone={status === 'cancelled' ? 'neutral' : 'good'} />
            )}
            {is_free && <Badge label={t('free')} tone="warning" icon={Gift} />}
            {isUnsaved && <Badge label={t('unsaved')} tone="warning" />}
          </Row>
        )}
        <Text
          bold={status !== 'editable'}
          variant={status === 'editable' ? 'title' : 'body'}
          color={ink}
        >
          {dayTitle(basket.delivery_date)}
        </Text>
        {status !== 'cancelled' && (
          <Text variant="detail" color={ink}>
            {basket.pickup_point_name ?? t('noPickupPoint')} · {money(basket.price_cents)}
            {basket.extras_cents > 0 &&
              ` ${t('plusExtras', { extras: money(basket.extras_cents) })}`}
            {basket.credit_cents > 0 &&
              ` ${t('lessCredit', { credit: money(basket.credit_cents) })}`}
          </Text>
        )}
        <Text variant="detail" color={quiet}>
          {deadline}
        </Text>
        {status === 'editable' && <Contents id={basket.id} />}
      </Pressable>
      {canCancel && (
        <View
          style={{
            justifyContent: 'center',
            padding: space.md,
            paddingLeft: stacked ? space.lg : 0,
          }}
        >
          <CancelButton basket={basket} upcoming={upcoming} />
        </View>
      )}
    </Card>
  );
}

/** Reading the basket here also makes it open at once, and offline. */
function Contents({ id }: { id: string }) {
  const t = useTexts();
  const held = useBasket(id).items.filter((item) => item.default_qty + item.added_qty > 0);
  return (
    <Column gap="md" style={{ marginTop: space.sm }}>
      {held.length > 0 && (
        <Row wrap gap="xs">
          {held.slice(0, PICTURES_SHOWN).map((item) => (
            <Picture key={item.product_id} picture={item.picture} size={46} ground="surface" />
          ))}
          {held.length > PICTURES_SHOWN && (
            <Text bold color="onLeaf">
              {' '}
              +{held.length - PICTURES_SHOWN}
            </Text>
          )}
        </Row>
      )}
      <Row spread>
        <Text bold color="onLeaf">
          {t('addExtras')}
        </Text>
        <Icon icon={ChevronRight} color="onLeaf" />
      </Row>
    </Column>
  );
}
