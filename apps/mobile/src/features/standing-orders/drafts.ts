import { storedState } from '@/data/stored';
import type { Line } from '@/features/pos/lines';

export type Draft = { weekdays: number[]; lines: Line[] };

/** Unsaved changes by order. They outlast leaving the screen, and a lost session. */
export const drafts = storedState<Record<string, Draft | undefined>>('standing-drafts', {});
