export { AwayScreen as default } from '@/features/routines/away-screen';
