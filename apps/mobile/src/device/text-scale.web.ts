// React Native's sizes become pixels, which ignore the browser's font size setting.
export const fontFactor =
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = () => fontFactor;
