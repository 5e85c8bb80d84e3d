import { useWindowDimensions } from 'react-native';

/** What font sizes must be multiplied by. A phone enlarges text by itself. */
export const fontFactor: number = 1;

/** How much larger than usual the person has set their text. */
export const useTextScale = () => useWindowDimensions().fontScale;
