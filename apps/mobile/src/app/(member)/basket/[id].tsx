export { BasketScreen as default } from '@/features/baskets/basket-screen';
