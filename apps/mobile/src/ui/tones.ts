import type { ColorName } from './theme';

/** Pairs of ground and ink that keep their contrast in both themes. */
export const tones = {
  good: { ground: 'paleLeaf', ink: 'leaf' },
  warning: { ground: 'paleCarrot', ink: 'carrotInk' },
  bad: { ground: 'paleTomato', ink: 'tomato' },
  neutral: { ground: 'sunken', ink: 'muted' },
} satisfies Record<string, { ground: ColorName; ink: ColorName }>;

export type Tone = keyof typeof tones;
