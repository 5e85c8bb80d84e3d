export { RepeatsScreen as default } from '@/features/routines/repeats-screen';
