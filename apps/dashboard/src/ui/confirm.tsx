import { Alert, Stack, Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { count } from '../data/words.ts';

interface Question {
  title: string;
  /** What will happen. */
  body?: ReactNode;
  /** How many people it touches. */
  people?: number;
  /** The button's words: the deed, never "OK". */
  action: string;
  danger?: boolean;
  cancel?: string;
}

export function PeopleTouched({ people }: { people: number }) {
  return (
    <Alert color={people ? 'carrot' : 'gray'} icon={<Users />} role="status">
      {people ? `This affects ${count(people, 'person', 'people')}.` : 'This affects nobody.'}
    </Alert>
  );
}

/** Asks before anything that is hard to undo. Resolves to whether to go ahead. */
export function confirm({ title, body, people, action, danger, cancel = 'Go back' }: Question) {
  return new Promise<boolean>((resolve) => {
    modals.openConfirmModal({
      title,
      zIndex: 250,
      children: (
        <Stack>
          {body && <Text component="div">{body}</Text>}
          {people !== undefined && <PeopleTouched people={people} />}
        </Stack>
      ),
      labels: { confirm: action, cancel },
      confirmProps: { color: danger ? 'tomato' : 'leaf' },
      groupProps: { gap: 'xs', mt: 'lg' },
      onConfirm: () => resolve(true),
      onClose: () => resolve(false),
    });
  });
}
