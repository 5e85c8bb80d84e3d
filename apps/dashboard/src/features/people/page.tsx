import type { Person } from '@food-basket/api/staff';
import { Button, Text } from '@mantine/core';
import { Send, Users } from 'lucide-react';
import { useCallback } from 'react';
import { Link, useNavigate } from 'react-router';
import { useList } from '../../data/use-read.ts';
import { count } from '../../data/words.ts';
import { AddButton } from '../../ui/add-button.tsx';
import { Page } from '../../ui/page.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import type { Column } from '../../ui/table/column.ts';
import { DataTable } from '../../ui/table/data-table.tsx';
import { ImportButton } from '../spreadsheets/import-button.tsx';
import { importableSheet } from '../spreadsheets/importable-sheet.ts';
import { AddPersonDialog } from './add-person-dialog.tsx';
import { usePeopleFilters } from './filters.tsx';
import { ROLE_NAMES, STATUSES, StatusBadge } from './words.tsx';

const COLUMNS: Column<Person>[] = [
  { header: 'Name', value: (person) => person.display_name, minWidth: 160 },
  {
    header: 'E-mail',
    value: ({ email }) => email,
    cell: ({ email }) => (
      <Text c="dimmed" truncate>
        {email}
      </Text>
    ),
    minWidth: 180,
    isDetail: true,
  },
  { header: 'Role', value: ({ role }) => ROLE_NAMES[role], width: 120 },
  { header: 'Pickup point', value: (person) => person.pickup_point_name, width: 190 },
  {
    header: 'Status',
    value: ({ status }) => STATUSES[status].label,
    cell: ({ status }) => <StatusBadge status={status} />,
    width: 196,
  },
];

export default function PeoplePage() {
  const people = useList('listPeople', {});
  const uninvited = people.data?.filter(({ status }) => status === 'not_invited').length ?? 0;
  return (
    <Page
      title="People"
      about="Members, trade clients and staff."
      help="people"
      actions={
        <>
          {uninvited > 0 && (
            <Button component={Link} to="/people/invite" variant="default" leftSection={<Send />}>
              Invite {count(uninvited, 'person', 'people')}
            </Button>
          )}
          <ImportButton kind="people" />
          <AddButton label="Add person" dialog={(close) => <AddPersonDialog onClose={close} />} />
        </>
      }
    >
      <Loaded query={people}>{(all) => <PeopleTable people={all} />}</Loaded>
    </Page>
  );
}

function PeopleTable({ people }: { people: Person[] }) {
  const navigate = useNavigate();
  const open = useCallback(({ id }: Person) => navigate(`/people/${id}`), [navigate]);
  const { matches, toolbar } = usePeopleFilters(people);
  return (
    <DataTable
      name="People"
      rows={matches}
      columns={COLUMNS}
      rowKey={({ id }) => id}
      onOpen={open}
      toolbar={toolbar}
      toSheet={importableSheet('people')}
      empty={
        <Empty icon={Users} title="Nobody matches">
          Search by name, e-mail or phone number, or change the filters.
        </Empty>
      }
    />
  );
}
