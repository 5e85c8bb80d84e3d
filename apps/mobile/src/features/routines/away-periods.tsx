import type { AwayPeriod } from '@food-basket/api';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useFormats } from '@/data/use-formats';
import { useRead } from '@/data/use-read';
import { useWrite } from '@/data/use-write';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import { useTexts } from './texts';

export function AwayPeriods() {
  const t = useTexts();
  const { shortDay } = useFormats();
  const periods = useRead('listAwayPeriods').data?.items ?? [];
  const remove = useWrite('deleteAwayPeriod', { action: t('remove') });
  if (periods.length === 0) return null;

  async function ask({ id }: AwayPeriod) {
    const confirmed = await confirm({
      title: t('removeQuestion'),
      details: [t('removeDetail')],
      confirmLabel: t('remove'),
      danger: true,
    });
    if (confirmed) remove.send({ params: { id } });
  }

  return (
    <Card>
      <Heading>{t('planned')}</Heading>
      {periods.map((period) => {
        const range = t('range', {
          from: shortDay(period.from_date),
          to: shortDay(period.to_date),
        });
        return (
          <Row key={period.id} spread>
            <Text>{range}</Text>
            <IconButton
              kind="danger"
              icon={Trash2}
              label={t('removeAway', { range })}
              disabled={remove.disabled}
              onPress={() => ask(period)}
            />
          </Row>
        );
      })}
    </Card>
  );
}
