import { ActionIcon, Button, Drawer } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ModalsProvider } from '@mantine/modals';
import { Menu } from 'lucide-react';
import { Outlet, ScrollRestoration } from 'react-router';
import { useCoop } from '../data/coop.tsx';
import { ChecklistBanner } from '../features/first-run/checklist-banner.tsx';
import { useLeaveGuard } from '../ui/form/leave-warning.ts';
import { Navigation } from './navigation.tsx';
import classes from './shell.module.css';

/** A sidebar on a laptop; a bar with a menu on a tablet, which leaves the width to the tables. */
export function Shell() {
  const { name } = useCoop();
  const [menuOpen, menu] = useDisclosure();
  useLeaveGuard();
  return (
    <ModalsProvider>
      <div className={classes.shell}>
        <div className={`${classes.sidebar} no-print`}>
          <Button component="a" href="#page" className={classes.skip}>
            Skip to the page
          </Button>
          <Navigation />
        </div>
        <header className={`${classes.bar} no-print`}>
          <ActionIcon aria-label="Menu" size={48} onClick={menu.open}>
            <Menu size={24} />
          </ActionIcon>
          <span className={classes.sign}>{name}</span>
        </header>
        <main id="page" tabIndex={-1} className={classes.main}>
          <ChecklistBanner />
          <Outlet />
        </main>
      </div>
      <Drawer.Root opened={menuOpen} onClose={menu.close} position="left" size={290} padding={0}>
        <Drawer.Overlay />
        <Drawer.Content aria-label="Menu">
          <Navigation onFollow={menu.close} />
        </Drawer.Content>
      </Drawer.Root>
      <ScrollRestoration getKey={(location) => location.pathname} />
    </ModalsProvider>
  );
}
