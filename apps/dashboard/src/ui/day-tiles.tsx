import { Text, UnstyledButton } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './day-tiles.module.css';

/** A row of days or weeks to choose from. */
export function DayTiles({ label, children }: { label: string; children: ReactNode }) {
  return (
    <nav aria-label={label} className={`${classes.tiles} no-print`}>
      {children}
    </nav>
  );
}

interface Props {
  title: string;
  detail: string;
  isCurrent: boolean;
  onClick: () => void;
  children?: ReactNode;
}

export function DayTile({ title, detail, isCurrent, onClick, children }: Props) {
  return (
    <UnstyledButton className={classes.tile} aria-current={isCurrent} onClick={onClick}>
      <Text component="span" ff="heading" fw={600} fz="lg">
        {title}
      </Text>
      <Text component="span" c="dimmed" size="xs">
        {detail}
      </Text>
      {children}
    </UnstyledButton>
  );
}
