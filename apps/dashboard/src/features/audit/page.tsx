import { isDate } from '@food-basket/rules';
import { NativeSelect, TextInput } from '@mantine/core';
import { useState } from 'react';
import { useList } from '../../data/use-read.ts';
import { Page } from '../../ui/page.tsx';
import { AuditTable } from './history.tsx';

export default function AuditPage() {
  const staff = useList('listPeople', { query: { role: 'staff' } }).data ?? [];
  const [actor, setActor] = useState('');
  const [until, setUntil] = useState('');
  return (
    <Page
      title="Audit log"
      about="Every change that staff have made, newest first. Nobody can edit it."
      help="audit-log"
    >
      <AuditTable
        filter={{ actor_id: actor || undefined, until: isDate(until) ? until : undefined }}
        toolbar={
          <>
            <NativeSelect
              aria-label="Changed by"
              radius="xl"
              data={[
                { value: '', label: 'All staff' },
                ...staff.map(({ id, display_name }) => ({ value: id, label: display_name })),
              ]}
              value={actor}
              onChange={(event) => setActor(event.currentTarget.value)}
            />
            <TextInput
              type="date"
              aria-label="Up to this day"
              radius="xl"
              leftSection="Up to"
              leftSectionWidth={60}
              value={until}
              onChange={(event) => setUntil(event.currentTarget.value)}
            />
          </>
        }
      />
    </Page>
  );
}
