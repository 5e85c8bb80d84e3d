import { Button } from '@mantine/core';
import { CircleAlert, Signpost } from 'lucide-react';
import { createBrowserRouter, Link, type RouteObject } from 'react-router';
import { StaffOnly } from '../features/sign-in/staff-only.tsx';
import { publicPages, sections } from '../pages.ts';
import { Empty, Loading } from '../ui/states.tsx';
import type { PageEntry } from './page-entry.ts';
import { Shell } from './shell.tsx';

const toRoute = ({ path, load }: PageEntry): RouteObject => ({
  path,
  lazy: async () => ({ Component: (await load()).default }),
});

// An upgrade of the server removes the files that an open tab still expects, so reloading helps.
const broken = (
  <Empty
    icon={CircleAlert}
    title="This page could not be shown"
    action={<Button onClick={() => location.reload()}>Reload</Button>}
  >
    Check your connection and reload. Everything that you saved is safe.
  </Empty>
);

const missing = (
  <Empty
    icon={Signpost}
    title="There is no such page"
    action={
      <Button component={Link} to="/">
        Go to Home
      </Button>
    }
  />
);

const staffRoutes = sections.flatMap(({ pages }) => pages.map(toRoute));

export const router = createBrowserRouter(
  [
    {
      errorElement: broken,
      hydrateFallbackElement: <Loading />,
      children: [
        ...publicPages.map(toRoute),
        {
          element: (
            <StaffOnly>
              <Shell />
            </StaffOnly>
          ),
          children: [
            {
              errorElement: broken,
              hydrateFallbackElement: <Loading />,
              children: [...staffRoutes, { path: '*', element: missing }],
            },
          ],
        },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
