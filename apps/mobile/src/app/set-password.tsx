export { SetPasswordScreen as default } from '@/features/passwords/set-password-screen';
