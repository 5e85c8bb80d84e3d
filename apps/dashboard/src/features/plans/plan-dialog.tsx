import type { Plan } from '@food-basket/api/staff';
import { addDays, deliveryIn, weekOf } from '@food-basket/rules';
import { NativeSelect, SimpleGrid, Switch, TextInput } from '@mantine/core';
import { changesFrom } from '../../data/changes.ts';
import { useCoop, useFormat } from '../../data/coop.tsx';
import { WEEKDAYS } from '../../data/words.ts';
import { confirm } from '../../ui/confirm.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { MoneyInput, PercentInput } from '../../ui/form/number-inputs.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';
import { CutoffFields } from '../pickup-points/cutoff-fields.tsx';

const BLANK = {
  name: '',
  price_cents: null as number | null,
  tax_rate: 0,
  weekday: 4,
  every_weeks: 1,
  anchor_date: '',
  lead_days: 2,
  cutoff_time: '20:00',
  active: true,
};

export function PlanDialog({ plan, onClose }: { plan?: Plan; onClose: () => void }) {
  const { today } = useCoop();
  const format = useFormat();
  const initial: typeof BLANK = plan ?? { ...BLANK, anchor_date: today };
  const form = useEndpointForm(plan ? 'updatePlan' : 'createPlan', {
    params: plan && { id: plan.id },
    initial,
    toBody: (values) => (plan ? changesFrom(initial, values) : values) as Partial<Plan>,
    async confirm(values) {
      const { name: _name, active: _active, ...terms } = changesFrom(initial, values);
      if (!plan?.members || Object.keys(terms).length === 0) return true;
      const isRedated = terms.weekday ?? terms.every_weeks;
      return confirm({
        title: `Change ${plan.name}?`,
        body: `Baskets before their cutoff change; the others stay as they are. Members get a notice about a new price, day or cutoff.${isRedated ? ' With new dates, a month can gain or lose its free fifth basket.' : ''}`,
        people: plan.members,
        action: 'Change the plan',
      });
    },
    done: ({ name }) => `${name} saved`,
    onSaved: onClose,
  });

  const { values } = form;
  const soonest = addDays(weekOf(today), values.weekday - 1);
  const nextTwo = (soonest < today ? [7, 14] : [0, 7]).map((days) => addDays(soonest, days));

  return (
    <FormDialog
      form={form}
      title={plan?.name ?? 'New basket plan'}
      action={plan ? 'Save' : 'Add'}
      onClose={onClose}
    >
      <TextInput
        label="Name"
        placeholder="Small, Family…"
        data-autofocus
        {...form.getInputProps('name')}
      />
      <SimpleGrid cols={2}>
        <MoneyInput label="Price" {...form.getInputProps('price_cents')} />
        <PercentInput label="Tax included" {...form.getInputProps('tax_rate')} />
        <NativeSelect
          label="Delivery day"
          data={WEEKDAYS.map((label, index) => ({ label, value: String(index + 1) }))}
          value={values.weekday}
          onChange={(event) => form.setFieldValue('weekday', Number(event.currentTarget.value))}
        />
        <NativeSelect
          label="How often"
          data={[
            { value: '1', label: 'Weekly' },
            { value: '2', label: 'Fortnightly' },
          ]}
          value={values.every_weeks}
          onChange={(event) => form.setFieldValue('every_weeks', Number(event.currentTarget.value))}
        />
      </SimpleGrid>
      {values.every_weeks === 2 && (
        <NativeSelect
          label="Next delivery"
          data={nextTwo.map((value) => ({ value, label: format.longDate(value) }))}
          value={nextTwo.find((date) => deliveryIn(values, weekOf(date)))}
          onChange={(event) => form.setFieldValue('anchor_date', event.currentTarget.value)}
        />
      )}
      <CutoffFields label="Changes close" maxDays={13} value={values} onChange={form.setValues} />
      {plan && (
        <Switch
          label="Open to new members"
          description="Switched off, the plan is archived. Those who have it keep it."
          {...form.getInputProps('active', { type: 'checkbox' })}
        />
      )}
    </FormDialog>
  );
}
