export { BalanceScreen as default } from '@/features/billing/balance-screen';
