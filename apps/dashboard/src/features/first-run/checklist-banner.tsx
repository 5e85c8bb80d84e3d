import { Anchor, Group, Paper, Progress, Text } from '@mantine/core';
import { Link, useLocation } from 'react-router';
import { useRead } from '../../data/use-read.ts';
import { STEPS, stepsLeft } from './steps.ts';

const PATH = '/getting-started';

/** Leads back to the checklist from every page, until it is done or hidden. */
export function ChecklistBanner() {
  const checklist = useRead('getChecklist', {}).data;
  const { pathname } = useLocation();
  const left = checklist && !checklist.hidden ? stepsLeft(checklist).length : 0;
  if (left === 0 || pathname === PATH) return null;
  const done = STEPS.length - left;
  return (
    <Paper bg="var(--pale-leaf)" px="md" py="xs" mb="lg" className="no-print">
      <Group>
        <Text fw={600}>
          Getting started: {done} of {STEPS.length} done
        </Text>
        <Progress
          value={(done / STEPS.length) * 100}
          w={120}
          bg="var(--surface)"
          aria-label="Progress"
        />
        <Anchor component={Link} to={PATH} ml="auto" fw={600}>
          Back to the checklist
        </Anchor>
      </Group>
    </Paper>
  );
}
