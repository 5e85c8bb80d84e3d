import type { LucideIcon } from 'lucide-react';
import type { ComponentType } from 'react';

type Load = () => Promise<{ default: ComponentType }>;

export interface PageEntry {
  path: string;
  load: Load;
  link?: { label: string; icon: LucideIcon };
}

/** A page with a link in the navigation. Its file's default export is the page. */
export const linked = (path: string, label: string, icon: LucideIcon, load: Load): PageEntry => ({
  path,
  load,
  link: { label, icon },
});

/** A page that is reached from another, such as `/people/:id`. */
export const unlinked = (path: string, load: Load): PageEntry => ({ path, load });
