export { PlainStack as default } from '@/navigation/plain-stack';

export const unstable_settings = { anchor: 'sign-in' };
