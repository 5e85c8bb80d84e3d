import type { Person } from '@food-basket/api/staff';
import { Button, Grid, Group, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Megaphone, Pencil } from 'lucide-react';
import { useParams } from 'react-router';
import { useRead } from '../../data/use-read.ts';
import { Page } from '../../ui/page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { BasketsTable } from '../acting-for/baskets-table.tsx';
import { OrdersTable } from '../acting-for/orders-table.tsx';
import { StandingOrdersSection } from '../acting-for/standing-orders-section.tsx';
import { History } from '../audit/history.tsx';
import { BalanceSection } from '../billing/balance-section.tsx';
import { NoticeDialog } from '../notices/notice-dialog.tsx';
import { MembershipSection } from '../plans/membership-section.tsx';
import { AccessSection } from './access-section.tsx';
import { DetailsSection } from './details-section.tsx';
import { EditPersonDialog } from './edit-person-dialog.tsx';
import { hasLeft, ROLE_NAMES, StatusBadge } from './words.tsx';

export default function PersonPage() {
  const { id = '' } = useParams();
  const person = useRead('getPerson', { params: { id } });
  return <Loaded query={person}>{(data) => <PersonView key={id} person={data} />}</Loaded>;
}

function PersonView({ person }: { person: Person }) {
  const [isEditing, editing] = useDisclosure();
  const [isWriting, writing] = useDisclosure();
  const { id, display_name, role, status } = person;
  const exists = status !== 'deleted';
  return (
    <Page
      title={display_name}
      about={
        <Group gap="xs">
          {ROLE_NAMES[role]} <StatusBadge status={status} />
        </Group>
      }
      help="people"
      back={{ to: '/people', label: 'People' }}
      actions={
        <>
          {role !== 'staff' && !hasLeft(person) && (
            <Button variant="default" leftSection={<Megaphone />} onClick={writing.open}>
              Send a notice
            </Button>
          )}
          {exists && (
            <Button variant="default" leftSection={<Pencil />} onClick={editing.open}>
              Edit
            </Button>
          )}
        </>
      }
    >
      <Grid gap="lg">
        <Grid.Col span={{ base: 12, lg: 8 }}>
          <Stack gap="lg">
            {role === 'member' && <BasketsTable member={person} />}
            {role === 'trade' && <OrdersTable client={person} />}
            {role !== 'staff' && <BalanceSection personId={id} />}
            <History about={id} />
          </Stack>
        </Grid.Col>
        {exists && (
          <Grid.Col span={{ base: 12, lg: 4 }}>
            <Stack gap="lg">
              <DetailsSection person={person} />
              {role === 'member' && <MembershipSection memberId={id} />}
              {role === 'trade' && <StandingOrdersSection clientId={id} />}
              <AccessSection person={person} />
            </Stack>
          </Grid.Col>
        )}
      </Grid>
      {isEditing && <EditPersonDialog person={person} onClose={editing.close} />}
      {isWriting && <NoticeDialog recipient={person} onClose={writing.close} />}
    </Page>
  );
}
