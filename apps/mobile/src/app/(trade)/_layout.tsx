export { PlainStack as default } from '@/navigation/plain-stack';

/** A screen opened by its address still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
