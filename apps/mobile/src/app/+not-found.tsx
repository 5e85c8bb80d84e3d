export { Home as default } from '@/navigation/home';
