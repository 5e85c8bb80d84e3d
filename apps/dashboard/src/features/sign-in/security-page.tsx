import { Badge, Button, Group, Text } from '@mantine/core';
import { useState } from 'react';
import { useFormat } from '../../data/coop.tsx';
import { useRead } from '../../data/use-read.ts';
import { Page } from '../../ui/page.tsx';
import { Section } from '../../ui/section.tsx';
import { Loaded } from '../../ui/states.tsx';
import { ChangePasswordDialog, ConfirmPasswordDialog } from './password-dialogs.tsx';
import { TwoStepDialog } from './two-step-dialog.tsx';

export default function SecurityPage() {
  const format = useFormat();
  const security = useRead('getSignInSecurity', {});
  const sessions = useRead('listSessions', {}).data?.items ?? [];
  const [dialog, setDialog] = useState<'password' | 'on' | 'off' | 'others'>();
  const close = () => setDialog(undefined);
  return (
    <Page
      title="Your sign-in"
      about="Your account opens every member’s details, so it is worth guarding."
      help="your-sign-in"
      actions={
        <Button variant="default" onClick={() => setDialog('password')}>
          Change password
        </Button>
      }
    >
      <Loaded query={security}>
        {({ two_step }) => (
          <>
            <Section
              title="Two-step sign-in"
              about="Signing in also asks for a code from your phone, so a stolen password is not enough."
              actions={
                <Button
                  variant={two_step ? 'default' : 'filled'}
                  onClick={() => setDialog(two_step ? 'off' : 'on')}
                >
                  {two_step ? 'Turn off' : 'Turn on'}
                </Button>
              }
            >
              <Badge color={two_step ? 'leaf' : 'gray'}>{two_step ? 'On' : 'Off'}</Badge>
            </Section>
            <Section
              title="Where you are signed in"
              actions={
                <Button
                  variant="default"
                  disabled={sessions.length < 2}
                  onClick={() => setDialog('others')}
                >
                  Sign out everywhere else
                </Button>
              }
            >
              {sessions.map(({ created_at, expires_at, is_this_one }) => (
                <Group key={`${created_at} ${expires_at} ${is_this_one}`} gap="xs">
                  <Text>Since {format.instant(created_at)}</Text>
                  {is_this_one && <Badge>This browser</Badge>}
                </Group>
              ))}
            </Section>
          </>
        )}
      </Loaded>
      {dialog === 'password' && <ChangePasswordDialog onClose={close} />}
      {dialog === 'on' && <TwoStepDialog onClose={close} />}
      {dialog === 'off' && (
        <ConfirmPasswordDialog
          write="stopTwoStep"
          title="Turn off two-step sign-in"
          action="Turn off"
          onSaved={close}
          onClose={close}
        />
      )}
      {dialog === 'others' && (
        <ConfirmPasswordDialog
          write="endOtherSessions"
          title="Sign out everywhere else"
          action="Sign out"
          onSaved={close}
          onClose={close}
        />
      )}
    </Page>
  );
}
