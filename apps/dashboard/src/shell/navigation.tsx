import { Box, Text, UnstyledButton } from '@mantine/core';
import { LogOut } from 'lucide-react';
import { NavLink } from 'react-router';
import { useCoop } from '../data/coop.tsx';
import { signOut } from '../data/session.ts';
import { sections } from '../pages.ts';
import { Awning } from '../ui/awning.tsx';
import type { PageEntry } from './page-entry.ts';
import classes from './shell.module.css';

export function Navigation({ onFollow }: { onFollow?: () => void }) {
  const { name } = useCoop();
  return (
    <nav aria-label="Pages" className={classes.navigation}>
      <Awning />
      <Text className={classes.sign} px="lg" pt="sm">
        {name}
      </Text>
      <Box px="sm" flex={1}>
        {sections.map(({ title, pages }) => (
          <div key={title}>
            <div className={classes.section}>{title}</div>
            {pages.map((page) => (
              <PageLink key={page.path} page={page} onFollow={onFollow} />
            ))}
          </div>
        ))}
      </Box>
      <Box p="sm">
        <UnstyledButton className={classes.link} onClick={signOut}>
          <LogOut /> Sign out
        </UnstyledButton>
      </Box>
    </nav>
  );
}

function PageLink({ page, onFollow }: { page: PageEntry; onFollow?: () => void }) {
  if (!page.link) return null;
  return (
    <NavLink to={page.path} className={classes.link} onClick={onFollow}>
      <page.link.icon /> {page.link.label}
    </NavLink>
  );
}
