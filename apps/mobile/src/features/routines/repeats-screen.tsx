import type { Repeat } from '@food-basket/api';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useFormats } from '@/data/use-formats';
import { useRead } from '@/data/use-read';
import { useWrite } from '@/data/use-write';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Scroll } from '@/ui/list';
import { Picture } from '@/ui/picture';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useTexts } from './texts';

export function RepeatsScreen() {
  const t = useTexts();
  const repeats = useRead('listRepeats');
  return (
    <Screen back title={t('repeats')} read={repeats}>
      <Loaded read={repeats}>
        {({ items }) => (
          <Scroll onRefresh={repeats.refresh}>
            {items.length > 0 ? (
              <Text color="muted">{t('repeatsAbout')}</Text>
            ) : (
              <Empty picture="egg" title={t('noRepeats')} detail={t('noRepeatsHint')} />
            )}
            {items.map((repeat) => (
              <RepeatCard key={repeat.product_id} repeat={repeat} />
            ))}
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}

function RepeatCard({ repeat }: { repeat: Repeat }) {
  const t = useTexts();
  const { money } = useFormats();
  const label = t('stop', { name: repeat.name });
  const stop = useWrite('stopRepeat', { action: label });
  return (
    <Card style={{ padding: space.md }}>
      <Row stack gap="md">
        <Picture picture={repeat.picture} />
        <Column grow>
          <Text bold>
            {repeat.qty} × {repeat.name}
          </Text>
          <Text variant="detail" color={repeat.on_sale ? 'muted' : 'tomato'}>
            {repeat.on_sale
              ? [money(repeat.price_cents), repeat.unit].filter(Boolean).join(' / ')
              : t('notOnSale')}
          </Text>
        </Column>
        <IconButton
          kind="danger"
          icon={Trash2}
          label={label}
          disabled={stop.disabled}
          onPress={() => stop.send({ params: { id: repeat.product_id } })}
        />
      </Row>
    </Card>
  );
}
