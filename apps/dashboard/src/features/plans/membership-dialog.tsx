import type { Membership } from '@food-basket/api/staff';
import { NativeSelect, SimpleGrid, Text, TextInput } from '@mantine/core';
import { useCoop } from '../../data/coop.tsx';
import { useList } from '../../data/use-read.ts';
import { count } from '../../data/words.ts';
import { PeopleTouched } from '../../ui/confirm.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';

const NO_PLAN = 'none';

interface Props {
  title: string;
  memberIds: string[];
  /** The plan that one member has now. */
  current?: Membership | null | undefined;
  onClose: () => void;
}

export function MembershipDialog({ title, memberIds, current, onClose }: Props) {
  const { today } = useCoop();
  const plans = (useList('listPlans', {}).data ?? []).filter(
    (plan) => plan.active || plan.id === current?.plan_id,
  );
  const datesFor = (planId?: string) =>
    current && current.plan_id === planId
      ? { start_date: current.start_date, end_date: current.end_date ?? '' }
      : { start_date: today, end_date: '' };
  const form = useEndpointForm('setMemberships', {
    initial: { plan_id: current?.plan_id ?? '', ...datesFor(current?.plan_id) },
    toBody: ({ plan_id, start_date, end_date }) => ({
      member_ids: memberIds,
      ...(plan_id === NO_PLAN
        ? { plan_id: null }
        : { plan_id, start_date, end_date: end_date || null }),
    }),
    done: ({ members }) => `Plan set for ${count(members, 'member')}`,
    onSaved: onClose,
  });
  const isLeaving = form.values.plan_id === NO_PLAN;

  return (
    <FormDialog form={form} title={title} action="Set plan" onClose={onClose}>
      <NativeSelect
        label="Plan"
        data-autofocus
        data={[
          { value: '', label: 'Choose a plan', disabled: true },
          ...plans.map(({ id, name }) => ({ value: id, label: name })),
          { value: NO_PLAN, label: 'No plan' },
        ]}
        {...form.getInputProps('plan_id')}
        onChange={({ currentTarget: { value } }) =>
          form.setValues({ plan_id: value, ...datesFor(value) })
        }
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
      {memberIds.length > 1 && <PeopleTouched people={memberIds.length} />}
    </FormDialog>
  );
}
