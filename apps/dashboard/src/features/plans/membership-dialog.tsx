import type { Membership } from '@food-basket/api/staff';
import { Checkbox, NativeSelect, SimpleGrid, Text, TextInput } from '@mantine/core';
import { useCoop } from '../../data/coop.tsx';
import { useList } from '../../data/use-read.ts';
import { count } from '../../data/words.ts';
import { PeopleTouched } from '../../ui/confirm.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';

const NO_PLAN = 'none';

type Values = Record<'plan_id' | 'start_date' | 'end_date', string> & { takesAll: boolean };

interface Props {
  title: string;
  /** Each with the plan that was last set for them. */
  members: { id: string; membership: Membership | null | undefined }[];
  onClose: () => void;
}

export function MembershipDialog({ title, members, onClose }: Props) {
  const isMany = members.length > 1;
  const current = isMany ? undefined : members[0]?.membership;
  const { today } = useCoop();
  const plans = (useList('listPlans', {}).data ?? []).filter(
    (plan) => plan.active || plan.id === current?.plan_id,
  );
  const datesFor = (planId?: string) =>
    current && current.plan_id === planId
      ? { start_date: current.start_date, end_date: current.end_date ?? '' }
      : { start_date: today, end_date: '' };
  // One change for many must not bring back those who have left, or start anyone early.
  const withOwnDates = (start: string) =>
    members.filter(
      ({ membership }) =>
        isMany &&
        membership &&
        (membership.end_date || membership.start_date > (start > today ? start : today)),
    );
  function chosen({ plan_id, start_date, takesAll }: Values) {
    const spared = new Set(takesAll || plan_id === NO_PLAN ? [] : withOwnDates(start_date));
    return members.filter((member) => !spared.has(member)).map(({ id }) => id);
  }
  const form = useEndpointForm('setMemberships', {
    initial: { plan_id: current?.plan_id ?? '', ...datesFor(current?.plan_id), takesAll: false },
    toBody: ({ plan_id, start_date, end_date, takesAll }) => ({
      member_ids: chosen({ plan_id, start_date, end_date, takesAll }),
      ...(plan_id === NO_PLAN
        ? { plan_id: null }
        : { plan_id, start_date, end_date: end_date || null }),
    }),
    done: ({ members }) => `Plan set for ${count(members, 'member')}`,
    onSaved: onClose,
  });
  const isLeaving = form.values.plan_id === NO_PLAN;
  const people = chosen(form.values).length;
  const others = isLeaving ? 0 : withOwnDates(form.values.start_date).length;

  return (
    <FormDialog
      form={form}
      title={title}
      action="Set plan"
      disabled={people === 0}
      onClose={onClose}
    >
      <NativeSelect
        label="Plan"
        data-autofocus
        data={[
          { value: '', label: 'Choose a plan', disabled: true },
          ...plans.map(({ id, name }) => ({ value: id, label: name })),
          { value: NO_PLAN, label: 'No plan' },
        ]}
        {...form.getInputProps('plan_id')}
        onChange={({ currentTarget: { value } }) => {
          const { plan_id, start_date, end_date } = form.values;
          const offered = datesFor(plan_id);
          const isUntouched = start_date === offered.start_date && end_date === offered.end_date;
          form.setValues({ plan_id: value, ...(isUntouched && datesFor(value)) });
        }}
      />
      {!isLeaving && (
        <SimpleGrid cols={2}>
          <TextInput type="date" label="Start" {...form.getInputProps('start_date')} />
          <TextInput type="date" label="End (optional)" {...form.getInputProps('end_date')} />
        </SimpleGrid>
      )}
      <Text c="dimmed">
        {isLeaving
          ? 'Every basket before its cutoff is removed, and its extras go back to stock.'
          : 'An earlier plan runs until this one starts. Baskets past their cutoff stay as they are.'}
      </Text>
      {others > 0 && (
        <Checkbox
          label={`Give these dates also to the ${others} who left, will leave or start later`}
          {...form.getInputProps('takesAll', { type: 'checkbox' })}
        />
      )}
      {isMany && <PeopleTouched people={people} />}
    </FormDialog>
  );
}
