export { MemberTabs as default } from '@/navigation/role-tabs';
