import type { PasswordLink, Person } from '@food-basket/api/staff';
import { Button, Center, Group, Modal, Stack, Text, TextInput } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { Check, Copy } from 'lucide-react';
import { Link } from 'react-router';
import { useFormat } from '../../data/coop.tsx';
import { useReturnedFocus } from '../../ui/form/form-dialog.tsx';
import { QrCode } from '../../ui/qr-code.tsx';
import { LocalLinkWarning } from './local-link-warning.tsx';

interface Props {
  person: Person;
  link: PasswordLink;
  /** Offers the way to the person's page. */
  offerPage?: boolean;
  onClose: () => void;
}

export function LinkDialog({ person, link, offerPage, onClose }: Props) {
  const format = useFormat();
  const clipboard = useClipboard();
  useReturnedFocus();
  const kind = person.status === 'active' ? 'Password link' : 'Invitation';
  return (
    <Modal opened title={`${kind} for ${person.display_name}`} size={520} onClose={onClose}>
      <Stack>
        <Text>
          {link.mailed ? `An e-mail is on its way to ${person.email}. You can also let` : 'Let'}{' '}
          them scan the code or send them the link, which opens a page to choose a password.
        </Text>
        <Center>
          <QrCode text={link.url} size={232} label="The link as a QR code" />
        </Center>
        <Group gap="xs" align="flex-start" wrap="nowrap">
          <TextInput
            aria-label="Link"
            readOnly
            flex={1}
            value={link.url}
            description={`It works once, until ${format.instant(link.expires_at)}, and is shown only now.`}
            // A plain-HTTP page has no clipboard.
            error={
              clipboard.error && 'This browser will not copy for you. Select the link and copy it.'
            }
            onFocus={(event) => event.currentTarget.select()}
          />
          <Button
            variant="default"
            data-autofocus
            leftSection={clipboard.copied ? <Check /> : <Copy />}
            onClick={() => clipboard.copy(link.url)}
          >
            {clipboard.copied ? 'Copied' : 'Copy'}
          </Button>
        </Group>
        <LocalLinkWarning url={link.url} />
        <Group gap="xs" justify="flex-end">
          {offerPage && (
            <Button variant="default" component={Link} to={`/people/${person.id}`}>
              Open their page
            </Button>
          )}
          <Button onClick={onClose}>Done</Button>
        </Group>
      </Stack>
    </Modal>
  );
}
