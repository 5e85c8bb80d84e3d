import type { ImportCounts, ImportKind } from '@food-basket/api/staff';
import { Button, Card, Group } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import { Link } from 'react-router';
import { useFormat } from '../../data/coop.tsx';
import { Empty } from '../../ui/states.tsx';

interface Props {
  kind: ImportKind;
  counts: ImportCounts;
  onAgain: () => void;
}

export function Imported({ kind, counts, onAgain }: Props) {
  const { number } = useFormat();
  const canInvite = kind === 'people' && counts.added > 0;
  return (
    <Card role="status">
      <Empty
        icon={CircleCheck}
        title="Imported"
        action={
          <Group gap="xs">
            <Button variant="default" onClick={onAgain}>
              Import another
            </Button>
            <Button component={Link} to={canInvite ? '/people?show=not_invited' : `/${kind}`}>
              {canInvite ? 'Invite them' : `See ${kind}`}
            </Button>
          </Group>
        }
      >
        {number(counts.added)} added, {number(counts.changed)} changed, {number(counts.unchanged)}{' '}
        unchanged.
        {canInvite && ' Nobody has been invited yet.'}
      </Empty>
    </Card>
  );
}
