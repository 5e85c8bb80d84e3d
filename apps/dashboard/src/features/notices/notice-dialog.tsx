import type { NoticeReaders, Person } from '@food-basket/api/staff';
import { Alert, NativeSelect, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { Users } from 'lucide-react';
import { useMemo } from 'react';
import { useList, useRead } from '../../data/use-read.ts';
import { count } from '../../data/words.ts';
import { Finder } from '../../ui/finder.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';
import { hasLeft } from '../people/words.tsx';
import { PickupPointSelect } from '../pickup-points/pickup-point-select.tsx';

const AUDIENCES = {
  member: 'Members',
  trade: 'Trade clients',
  everyone: 'Members and trade clients',
  person: 'One person',
};

interface Choice {
  to: keyof typeof AUDIENCES;
  recipient_id: string;
  pickup_point_id: string;
}

const readersOf = ({ to, recipient_id, pickup_point_id }: Choice): NoticeReaders =>
  to === 'person'
    ? { audience: 'everyone', recipient_id }
    : { audience: to, pickup_point_id: pickup_point_id || undefined };

const nameOf = ({ display_name, email }: Person) => `${display_name} (${email})`;

export function NoticeDialog({ recipient, onClose }: { recipient?: Person; onClose: () => void }) {
  const choice: Choice = {
    to: recipient ? 'person' : 'member',
    recipient_id: recipient?.id ?? '',
    pickup_point_id: '',
  };
  const form = useEndpointForm('createNotice', {
    initial: { ...choice, title: '', body: '' },
    toBody: ({ title, body, ...chosen }) => ({ ...readersOf(chosen), title, body }),
    done: 'Notice sent',
    onSaved: onClose,
  });
  const { to, recipient_id } = form.values;
  const people = useList('listPeople', to === 'person' && !recipient ? {} : null).data;
  const readers = useMemo(
    () => (people ?? []).filter((person) => person.role !== 'staff' && !hasLeft(person)),
    [people],
  );
  const reach = useRead(
    'getNoticeReach',
    to === 'person' && !recipient_id ? null : { query: readersOf(form.values) },
  ).data;

  return (
    <FormDialog
      form={form}
      title={recipient ? `Notice to ${recipient.display_name}` : 'New notice'}
      action="Send notice"
      size={620}
      onClose={onClose}
    >
      {!recipient && (
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <NativeSelect
            label="To"
            data={Object.entries(AUDIENCES).map(([value, label]) => ({ value, label }))}
            {...form.getInputProps('to')}
          />
          {to === 'person' ? (
            <Finder
              label="Person"
              placeholder="Search by name"
              nothingFoundMessage="Nobody matches"
              items={readers}
              nameOf={nameOf}
              value={recipient_id || null}
              error={form.getInputProps('recipient_id').error}
              onPick={({ id }) => form.setFieldValue('recipient_id', id)}
            />
          ) : (
            <PickupPointSelect
              label="At"
              none="Every pickup point"
              {...form.getInputProps('pickup_point_id')}
            />
          )}
        </SimpleGrid>
      )}
      <TextInput label="Title" data-autofocus {...form.getInputProps('title')} />
      <Textarea
        label="Message"
        description="It is sent as you write it, and not translated."
        autosize
        minRows={5}
        {...form.getInputProps('body')}
      />
      <Alert color="gray" icon={<Users />} role="status">
        {reach
          ? `This reaches ${count(reach.people, 'person', 'people')}${reach.by_mail ? `, ${reach.by_mail} of them also by e-mail` : ''}.`
          : 'Choose who it is for.'}
      </Alert>
    </FormDialog>
  );
}
