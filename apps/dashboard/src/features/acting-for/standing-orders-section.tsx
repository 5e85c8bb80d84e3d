import { Text } from '@mantine/core';
import { useFormat } from '../../data/coop.tsx';
import { useList } from '../../data/use-read.ts';
import { unitsInWords } from '../../data/words.ts';
import { Section } from '../../ui/section.tsx';
import { shortWeekday } from '../pickup-points/schedule-words.ts';

export function StandingOrdersSection({ clientId }: { clientId: string }) {
  const format = useFormat();
  const orders = useList('listStandingOrdersFor', { params: { id: clientId } }).data;
  if (!orders?.length) return null;
  return (
    <Section title="Standing orders">
      {orders.map(({ id, weekdays, paused, next, lines }) => (
        <div key={id}>
          <Text fw={600}>
            Every {weekdays.map(shortWeekday).join(', ')}
            {paused && ' (paused)'}
          </Text>
          <Text>{unitsInWords(lines)}</Text>
          {next && (
            <Text size="xs" c="dimmed">
              Next for {format.day(next.pickup_date)}, placed{' '}
              {format.wallTime(next.placed_at_local)}
            </Text>
          )}
        </div>
      ))}
    </Section>
  );
}
