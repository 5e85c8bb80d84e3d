import type { PasswordLink, Person } from '@food-basket/api/staff';
import type { Language } from '@food-basket/rules';
import { Alert, Group, Stack, Text } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import { useCoop } from '../../data/coop.tsx';
import { count } from '../../data/words.ts';
import { usePrinting } from '../../theme/use-printing.ts';
import { PrintButton } from '../../ui/print-button.tsx';
import { QrCode } from '../../ui/qr-code.tsx';
import type { Column } from '../../ui/table/column.ts';
import { DataTable } from '../../ui/table/data-table.tsx';
import { LocalLinkWarning } from './local-link-warning.tsx';

export type Invitation = Person & PasswordLink;

const COLUMNS: Column<Invitation>[] = [
  { header: 'Name', value: (person) => person.display_name },
  { header: 'E-mail', value: ({ email }) => email },
  {
    header: 'Link',
    value: ({ url }) => url,
    cell: ({ url }) => (
      <Text truncate style={{ userSelect: 'all' }}>
        {url}
      </Text>
    ),
    minWidth: 260,
  },
];

/** The slips are the only part of the dashboard that members read. */
const SLIP_TEXTS: Record<Language, string> = {
  en: 'Scan the code to choose your password. Valid until',
  es: 'Escanea el código para elegir tu contraseña. Válido hasta el',
  fr: 'Scannez le code pour choisir votre mot de passe. Valable jusqu’au',
  de: 'Scanne den Code, um dein Passwort zu wählen. Gültig bis',
};

export function Invitations({
  invitations,
  language,
}: {
  invitations: Invitation[];
  language: Language;
}) {
  const [first] = invitations;
  // Thousands of codes take seconds to draw, so they are drawn only for paper.
  const isPrinting = usePrinting();
  if (isPrinting) return <Slips invitations={invitations} language={language} />;
  return (
    <>
      <Alert color="leaf" icon={<CircleCheck />} role="status">
        {count(invitations.length, 'person', 'people')} invited
        {first?.mailed && ', and their e-mails are on their way'}. The links are shown only now:
        print a slip for each basket, or export them for a mail merge.
      </Alert>
      {first && <LocalLinkWarning url={first.url} />}
      <DataTable
        name="Invitations"
        rows={invitations}
        columns={COLUMNS}
        rowKey={({ id }) => id}
        toolbar={<PrintButton label="Print slips" />}
      />
    </>
  );
}

function Slips({ invitations, language }: { invitations: Invitation[]; language: Language }) {
  const coop = useCoop();
  const day = new Intl.DateTimeFormat(language === 'en' ? 'en-GB' : language, {
    dateStyle: 'long',
    timeZone: coop.time_zone,
  });
  const byPoint = [...invitations].sort((a, b) =>
    (a.pickup_point_name ?? '').localeCompare(b.pickup_point_name ?? ''),
  );
  return (
    <div lang={language}>
      {byPoint.map(({ id, url, display_name, email, pickup_point_name, expires_at }) => (
        <Group
          key={id}
          display="inline-flex"
          w="50%"
          h="48mm"
          p="xs"
          gap="xs"
          wrap="nowrap"
          bd="1px dashed #999"
          style={{ breakInside: 'avoid', verticalAlign: 'top', overflowWrap: 'anywhere' }}
        >
          <QrCode text={url} size={132} label={display_name} />
          <Stack gap={2} miw={0}>
            <Text size="xs">{[coop.name, pickup_point_name].filter(Boolean).join(' · ')}</Text>
            <Text ff="heading" fw={600} size="lg" lh={1.2} lineClamp={2}>
              {display_name}
            </Text>
            <Text size="xs">{email}</Text>
            <Text size="xs" mt={4}>
              {SLIP_TEXTS[language]} {day.format(new Date(expires_at))}.
            </Text>
          </Stack>
        </Group>
      ))}
    </div>
  );
}
