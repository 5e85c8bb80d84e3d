import type { PasswordLink, Person } from '@food-basket/api/staff';
import { Button, Checkbox, Group, Stack } from '@mantine/core';
import { MailCheck } from 'lucide-react';
import { useState } from 'react';
import { useCoop } from '../../data/coop.tsx';
import { useList } from '../../data/use-read.ts';
import { useWrite } from '../../data/use-write.ts';
import { count } from '../../data/words.ts';
import { Page } from '../../ui/page.tsx';
import { Section } from '../../ui/section.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import { PickupPointSelect } from '../pickup-points/pickup-point-select.tsx';
import { type Invitation, Invitations } from './invitations.tsx';
import { useInvitationLanguage } from './language-select.tsx';

const MAX_AT_ONCE = 5000;

export default function InvitePage() {
  const { sends_mail } = useCoop();
  const people = useList('listPeople', {});
  const { language, select } = useInvitationLanguage();
  const [point, setPoint] = useState('');
  const [again, setAgain] = useState(false);
  const [mail, setMail] = useState(true);
  const [made, setMade] = useState<Invitation[]>();
  const invite = useWrite('createPasswordLinks');

  async function makeLinks(chosen: Person[]) {
    const links = await invite.run({
      body: { person_ids: chosen.map(({ id }) => id), mail, language },
    });
    if (!links) return;
    const byPerson = new Map(links.items.map((link) => [link.person_id, link]));
    setMade(chosen.map((person) => ({ ...person, ...(byPerson.get(person.id) as PasswordLink) })));
  }

  function choices(all: Person[]) {
    const waiting = all.filter(({ status }) => status === 'not_invited' || status === 'invited');
    if (waiting.length === 0)
      return <Empty icon={MailCheck} title="Everyone has chosen a password" />;
    const chosen = waiting
      .filter(
        ({ status, pickup_point_id }) =>
          (again || status === 'not_invited') && ['', pickup_point_id].includes(point),
      )
      .slice(0, MAX_AT_ONCE);
    return (
      <Stack maw={560}>
        <Section
          title="Who and how"
          about="Each gets a link of their own, which works once, for 14 days."
        >
          <PickupPointSelect
            label="Pickup point"
            none="All pickup points"
            value={point}
            onChange={(event) => setPoint(event.currentTarget.value)}
          />
          {select}
          <Checkbox
            label="Also those who have not used their invitation yet"
            description="Their earlier link stops working."
            checked={again}
            onChange={() => setAgain(!again)}
          />
          {sends_mail && (
            <Checkbox
              label="Send the invitations by e-mail"
              checked={mail}
              onChange={() => setMail(!mail)}
            />
          )}
          <Group>
            <Button
              disabled={chosen.length === 0}
              loading={invite.pending}
              onClick={() => makeLinks(chosen)}
            >
              Invite {count(chosen.length, 'person', 'people')}
            </Button>
          </Group>
        </Section>
      </Stack>
    );
  }

  return (
    <Page
      title="Invite people"
      about="For everyone who has no password yet, such as after an import."
      help="people"
      back={{ to: '/people', label: 'People' }}
    >
      {made ? (
        <Invitations invitations={made} language={language} />
      ) : (
        <Loaded query={people}>{choices}</Loaded>
      )}
    </Page>
  );
}
