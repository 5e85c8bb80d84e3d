import * as icons from 'lucide-react';
import { linked, type PageEntry } from './shell/page-entry.ts';

const week: PageEntry[] = [];

const stall: PageEntry[] = [];

const people: PageEntry[] = [];

const setUp: PageEntry[] = [
  linked('/handbook', 'Handbook', icons.BookOpen, () => import('./features/handbook/page.tsx')),
];

/** Every page for signed-in staff, in the order of the navigation. */
export const sections = [
  { title: 'The week', pages: week },
  { title: 'The stall', pages: stall },
  { title: 'People', pages: people },
  { title: 'The co-op', pages: setUp },
];

/** Pages that a link opens without signing in. */
export const publicPages: PageEntry[] = [];
