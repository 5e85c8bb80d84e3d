import type { Checklist } from '@food-basket/api/staff';
import { Button, Card, Group, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import { Check } from 'lucide-react';
import { Link, useNavigate } from 'react-router';
import { useRead } from '../../data/use-read.ts';
import { useWrite } from '../../data/use-write.ts';
import { Page } from '../../ui/page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { CoopSettings } from '../settings/coop-settings.tsx';
import { STEPS, type Step, stepsLeft } from './steps.ts';

export default function ChecklistPage() {
  const query = useRead('getChecklist', {});
  const hide = useWrite('hideChecklist');
  const navigate = useNavigate();
  return (
    <Page
      title="Getting started"
      about="Five steps, and your members can order."
      help="getting-started"
    >
      <Loaded query={query}>
        {(checklist) => {
          const isDone = stepsLeft(checklist).length === 0;
          return (
            <Stack maw={760} gap="sm">
              {STEPS.map((step) => (
                <StepCard key={step.id} step={step} checklist={checklist} />
              ))}
              <Group mt="xs">
                <Button
                  variant={isDone ? 'filled' : 'subtle'}
                  onClick={async () => (await hide.run({})) && navigate('/')}
                >
                  {isDone ? 'All done: go to Home' : 'Hide this checklist'}
                </Button>
              </Group>
            </Stack>
          );
        }}
      </Loaded>
    </Page>
  );
}

function StepCard({ step, checklist }: { step: Step; checklist: Checklist }) {
  const isDone = checklist.done[step.id];
  const isNext = stepsLeft(checklist)[0] === step;
  const asksHere = isNext && step.id === 'coop';
  const deed = isDone ? 'Change' : 'Start';
  return (
    <Card padding="md" px="lg" style={{ borderColor: isNext ? 'var(--leaf)' : undefined }}>
      <Group wrap="nowrap">
        <ThemeIcon
          size={40}
          radius="xl"
          variant={isDone ? 'filled' : 'light'}
          ff="heading"
          fz="lg"
          fw={600}
        >
          {isDone ? <Check role="img" aria-label="Done" /> : STEPS.indexOf(step) + 1}
        </ThemeIcon>
        <div style={{ flex: 1 }}>
          <Title order={2} size="h3">
            {step.title}
          </Title>
          <Text c="dimmed">{step.about}</Text>
        </div>
        {!asksHere && (
          <Button
            component={Link}
            to={step.path}
            variant={isNext ? 'filled' : 'default'}
            aria-label={`${deed}: ${step.title}`}
          >
            {deed}
          </Button>
        )}
      </Group>
      {asksHere && (
        <Stack mt="md" mb="xs" pl={56}>
          <CoopSettings isNew />
        </Stack>
      )}
    </Card>
  );
}
