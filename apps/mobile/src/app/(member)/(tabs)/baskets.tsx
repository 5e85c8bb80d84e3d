export { BasketsScreen as default } from '@/features/baskets/baskets-screen';
