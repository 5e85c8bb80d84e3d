export { CookScreen as default } from '@/features/recipes/cook-screen';
