import type { Person } from '@food-basket/api/staff';
import { Anchor, Group, Stack, Text } from '@mantine/core';
import { CalendarDays, type LucideIcon, Mail, MapPin, Phone } from 'lucide-react';
import type { ReactNode } from 'react';
import { useFormat } from '../../data/coop.tsx';
import { Section } from '../../ui/section.tsx';

function Fact({ icon: Icon, children }: { icon: LucideIcon; children: ReactNode }) {
  return (
    <Group gap="sm" wrap="nowrap">
      <Icon color="var(--leaf)" style={{ flexShrink: 0 }} />
      <Text style={{ overflowWrap: 'anywhere' }}>{children}</Text>
    </Group>
  );
}

export function DetailsSection({ person }: { person: Person }) {
  const format = useFormat();
  const { email, phone, role, pickup_point_name, created_at } = person;
  return (
    <Section title="Details">
      <Stack gap="xs">
        <Fact icon={Mail}>
          <Anchor href={`mailto:${encodeURIComponent(email).replace('%40', '@')}`}>{email}</Anchor>
        </Fact>
        {phone && (
          <Fact icon={Phone}>
            <Anchor href={`tel:${phone.replace(/[^\d+]/g, '')}`}>{phone}</Anchor>
          </Fact>
        )}
        {role !== 'staff' && (
          <Fact icon={MapPin}>{pickup_point_name ?? 'No pickup point yet'}</Fact>
        )}
        <Fact icon={CalendarDays}>Added {format.instant(created_at)}</Fact>
      </Stack>
    </Section>
  );
}
