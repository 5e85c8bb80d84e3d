import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { Picture } from './picture.tsx';

/** A name with its picture before it. */
export function Pictured({ picture, children }: { picture: string | null; children: ReactNode }) {
  return (
    <Group component="span" gap="sm" wrap="nowrap">
      <Picture picture={picture} />
      {children}
    </Group>
  );
}
