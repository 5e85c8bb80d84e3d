import type { Leaving, PasswordLink, Person } from '@food-basket/api/staff';
import { Button, Group, Stack, Text } from '@mantine/core';
import { KeyRound } from 'lucide-react';
import { useState } from 'react';
import { call } from '../../data/client.ts';
import { useWrite } from '../../data/use-write.ts';
import { count } from '../../data/words.ts';
import { confirm } from '../../ui/confirm.tsx';
import { Section } from '../../ui/section.tsx';
import { showFailure } from '../../ui/toast.ts';
import { LinkDialog } from './link-dialog.tsx';

const ABOUT: Partial<Record<Person['status'], string>> = {
  active: 'Their password keeps working until they use a new link.',
  invited: 'They have not used their invitation yet. A new one replaces it.',
  not_invited: 'They have no password, and no invitation that still works.',
  deactivated: 'They cannot sign in, and get no baskets or orders.',
};

function consequences({ baskets, orders, kept }: Leaving) {
  return [
    'They are signed out everywhere.',
    baskets > 0 && `This cancels ${count(baskets, 'coming basket')}.`,
    orders > 0 && `This voids ${count(orders, 'order')}.`,
    kept > 0 && `What is already being prepared (${kept}) stays, and is charged.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function AccessSection({ person }: { person: Person }) {
  const { id, display_name, status } = person;
  const request = { params: { id } };
  const [link, setLink] = useState<PasswordLink>();
  const makeLink = useWrite('createPasswordLinks');
  const deactivate = useWrite('deactivatePerson', { done: `${display_name} is deactivated` });
  const reactivate = useWrite('reactivatePerson', { done: `${display_name} is back` });
  const signOut = useWrite('signOutPerson', { done: `${display_name} is signed out everywhere` });
  const erase = useWrite('deletePerson', { done: 'Their personal details are deleted' });

  async function showLink() {
    setLink((await makeLink.run({ body: { person_ids: [id], mail: true } }))?.items[0]);
  }

  async function askAndDeactivate() {
    const leaving = await call('previewLeaving', request).catch(showFailure);
    if (!leaving) return;
    const question = {
      title: `Deactivate ${display_name}?`,
      body: consequences(leaving),
      people: 1,
      action: 'Deactivate',
      danger: true,
    };
    if (await confirm(question)) await deactivate.run(request);
  }

  async function askAndErase() {
    const body =
      'Their name, e-mail, phone number, notes and notices are deleted, and nothing brings them back. Issued statements stay as they are, with the name on them. Any balance stays too, under “Deleted account”, so settle it first.';
    if (
      await confirm({
        title: `Delete ${display_name} for good?`,
        body,
        people: 1,
        action: 'Delete for good',
        danger: true,
      })
    )
      await erase.run(request);
  }

  return (
    <Section title="Access">
      <Text c="dimmed">{ABOUT[status]}</Text>
      {status === 'deactivated' ? (
        <Group gap="xs">
          <Button
            variant="default"
            loading={reactivate.pending}
            onClick={() => reactivate.run(request)}
          >
            Reactivate
          </Button>
          <Button variant="subtle" color="tomato" loading={erase.pending} onClick={askAndErase}>
            Delete for good
          </Button>
        </Group>
      ) : (
        <Stack gap="xs">
          <Button
            variant="default"
            leftSection={<KeyRound />}
            loading={makeLink.pending}
            onClick={showLink}
          >
            {status === 'active' ? 'Make a password link' : 'Make an invitation'}
          </Button>
          {status === 'active' && (
            <Button
              variant="default"
              loading={signOut.pending}
              onClick={() => signOut.run(request)}
            >
              Sign out everywhere
            </Button>
          )}
          <Button
            variant="subtle"
            color="tomato"
            loading={deactivate.pending}
            onClick={askAndDeactivate}
          >
            Deactivate
          </Button>
        </Stack>
      )}
      {link && <LinkDialog person={person} link={link} onClose={() => setLink(undefined)} />}
    </Section>
  );
}
