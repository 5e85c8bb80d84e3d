export { StandingOrderScreen as default } from '@/features/standing-orders/standing-order-screen';
