export { TradeTabs as default } from '@/navigation/role-tabs';
