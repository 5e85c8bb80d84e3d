import { Select, SimpleGrid, TextInput } from '@mantine/core';
import { useCoop } from '../../data/coop.tsx';
import { useRead } from '../../data/use-read.ts';
import { confirm } from '../../ui/confirm.tsx';
import { Form } from '../../ui/form/form.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';

const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
const deviceZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** A stored value that this browser does not list must still show. */
const choices = (kind: 'timeZone' | 'currency', ...known: string[]) => [
  ...new Set([...known, ...Intl.supportedValuesOf(kind)]),
];

/** `isNew` suggests this device's zone to a co-op that has not chosen one. */
export function CoopSettings({ isNew = false }: { isNew?: boolean }) {
  const { name, time_zone, currency } = useCoop();
  const isTrading = useRead('getChecklist', {}).data?.done.people ?? true;

  const form = useEndpointForm('updateSettings', {
    initial: isNew ? { name: '', time_zone: deviceZone, currency } : { name, time_zone, currency },
    async confirm(values) {
      const effects = [
        values.currency !== currency &&
          `Amounts are not converted: what costs 2.40 ${currency} will cost 2.40 ${values.currency}, in the history too.`,
        values.time_zone !== time_zone &&
          `Days will begin and end, and cutoffs will fall, by the clocks of ${values.time_zone}.`,
      ].filter(Boolean);
      if (!isTrading || effects.length === 0) return true;
      return confirm({
        title: 'Change this for everyone?',
        body: effects.join(' '),
        action: 'Change it',
      });
    },
    done: 'Settings saved',
  });

  return (
    <Form form={form} action="Save">
      <TextInput label="Co-op name" {...form.getInputProps('name')} />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <Select
          label="Time zone"
          description="Cutoffs follow this clock, wherever a phone is."
          searchable
          limit={50}
          data={choices('timeZone', time_zone, deviceZone).map((value) => ({
            value,
            label: value.replaceAll('_', ' '),
          }))}
          {...form.getInputProps('time_zone')}
        />
        <Select
          label="Currency"
          description="Type to search."
          searchable
          limit={50}
          data={choices('currency', currency, 'EUR', 'GBP', 'CHF', 'USD').map((value) => ({
            value,
            label: `${currencyNames.of(value)} (${value})`,
          }))}
          {...form.getInputProps('currency')}
        />
      </SimpleGrid>
    </Form>
  );
}
