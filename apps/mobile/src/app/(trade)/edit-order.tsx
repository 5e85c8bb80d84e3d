export { EditOrderScreen as default } from '@/features/orders/checkout-screens';
