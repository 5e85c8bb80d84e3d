import * as icons from 'lucide-react';
import { linked, type PageEntry, unlinked } from './shell/page-entry.ts';

const week: PageEntry[] = [
  linked('/', 'Home', icons.House, () => import('./features/home/page.tsx')),
  linked('/planner', 'Planner', icons.CalendarDays, () => import('./features/planner/page.tsx')),
  linked('/orders', 'Orders', icons.ChefHat, () => import('./features/orders/page.tsx')),
  linked('/packing', 'Packing', icons.PackageOpen, () => import('./features/packing/page.tsx')),
];

const stall: PageEntry[] = [
  linked('/products', 'Products', icons.Carrot, () => import('./features/products/page.tsx')),
  linked('/categories', 'Categories', icons.Tags, () => import('./features/categories/page.tsx')),
  linked('/recipes', 'Recipes', icons.Soup, () => import('./features/recipes/page.tsx')),
];

const people: PageEntry[] = [
  linked('/people', 'People', icons.Users, () => import('./features/people/page.tsx')),
  unlinked('/people/invite', () => import('./features/people/invite-page.tsx')),
  unlinked('/people/:id', () => import('./features/people/person-page.tsx')),
  linked('/notices', 'Notices', icons.Megaphone, () => import('./features/notices/page.tsx')),
  linked('/mail', 'E-mail', icons.Mail, () => import('./features/mail/page.tsx')),
];

const money: PageEntry[] = [
  linked(
    '/balances',
    'Balances',
    icons.Wallet,
    () => import('./features/billing/balances-page.tsx'),
  ),
  linked(
    '/statements',
    'Statements',
    icons.ReceiptText,
    () => import('./features/billing/statements-page.tsx'),
  ),
];

const setUp: PageEntry[] = [
  linked('/plans', 'Basket plans', icons.ShoppingBasket, () => import('./features/plans/page.tsx')),
  linked('/closures', 'Closures', icons.CalendarOff, () => import('./features/closures/page.tsx')),
  linked(
    '/pickup-points',
    'Pickup points',
    icons.MapPin,
    () => import('./features/pickup-points/page.tsx'),
  ),
  linked('/settings', 'Settings', icons.Settings, () => import('./features/settings/page.tsx')),
  unlinked('/getting-started', () => import('./features/first-run/checklist-page.tsx')),
  linked('/import', 'Import', icons.Upload, () => import('./features/spreadsheets/page.tsx')),
  linked('/audit', 'Audit log', icons.ScrollText, () => import('./features/audit/page.tsx')),
  linked('/backups', 'Backups', icons.DatabaseBackup, () => import('./features/backups/page.tsx')),
  linked(
    '/your-sign-in',
    'Your sign-in',
    icons.KeyRound,
    () => import('./features/sign-in/security-page.tsx'),
  ),
  linked('/handbook', 'Handbook', icons.BookOpen, () => import('./features/handbook/page.tsx')),
];

/** Every page for signed-in staff, in the order of the navigation. */
export const sections = [
  { title: 'The week', pages: week },
  { title: 'The stall', pages: stall },
  { title: 'People', pages: people },
  { title: 'Money', pages: money },
  { title: 'The co-op', pages: setUp },
];

/** Pages that a link opens without signing in. */
export const publicPages: PageEntry[] = [
  unlinked('/set-up', () => import('./features/first-run/set-up-page.tsx')),
];
