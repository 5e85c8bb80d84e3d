export const announceLanguage = (language: string) => {
  document.documentElement.lang = language;
};
