import { Stack } from '@mantine/core';
import { Page } from '../../ui/page.tsx';
import { Section } from '../../ui/section.tsx';
import { CoopSettings } from './coop-settings.tsx';

export default function SettingsPage() {
  return (
    <Page title="Settings" help="getting-started">
      <Stack gap="lg" maw={760}>
        <Section title="The co-op">
          <CoopSettings />
        </Section>
      </Stack>
    </Page>
  );
}
