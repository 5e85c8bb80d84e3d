import { type Colors, palette } from '@food-basket/pictures';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { fontFactor } from '@/device/text-scale';

export type ColorName = keyof Colors;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { card: 20, control: 14, pill: 999 } as const;
export const touchTarget = 48;
/** Keeps a tablet's or a laptop's lines as short as a phone's. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
export const pressedLook = { opacity: 0.7 } as const;

export const fonts = { Fraunces: require('@assets/fonts/fraunces-semibold.ttf') };

const size = (fontSize: number, lineHeight: number) => ({
  fontSize: fontSize * fontFactor,
  lineHeight: lineHeight * fontFactor,
});

/** The largest type grows least, or one long word would not fit a small phone. */
export const maxGrowth = { title: 1.2, heading: 1.4, tab: 1.1 };
const capped = (fontSize: number, lineHeight: number, growth: number) => {
  const share = Math.min(fontFactor, growth) / fontFactor;
  return size(fontSize * share, lineHeight * share);
};

export const typeScale = StyleSheet.create({
  title: { ...capped(30, 38, maxGrowth.title), fontFamily: 'Fraunces' },
  heading: { ...capped(22, 28, maxGrowth.heading), fontFamily: 'Fraunces' },
  body: size(17, 23),
  detail: size(15, 20),
  caption: size(13, 18),
  tab: capped(12, 16, maxGrowth.tab),
});

export const ColorsContext = createContext<Colors>(palette.light);
/** The screen's width, divided by how much the person has enlarged their text. */
export const RoomContext = createContext(Infinity);

export const useColors = () => use(ColorsContext);

/** True when text is so large for the screen that what sits side by side must stack. */
export const useStacked = () => use(RoomContext) < 270;

/** True when decoration must give way, or words would break in the middle. */
export const useNarrow = () => use(RoomContext) < 350;
