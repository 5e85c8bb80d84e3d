export { SummaryScreen as default } from '@/features/orders/checkout-screens';
