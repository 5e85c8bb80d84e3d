import { defineCatalog } from '@/i18n/catalog';

/** The tabs' names, which are also their screens' titles. */
export const { useTexts } = defineCatalog('navigation', {
  en: {
    baskets: 'Baskets',
    recipes: 'Recipes',
    notices: 'Notices',
    pos: 'POS',
    orders: 'Orders',
    notifications: 'Notifications',
    profile: 'Profile',
  },
  es: {
    baskets: 'Cestas',
    recipes: 'Recetas',
    notices: 'Avisos',
    pos: 'Tienda',
    orders: 'Pedidos',
    notifications: 'Avisos',
    profile: 'Perfil',
  },
  fr: {
    baskets: 'Paniers',
    recipes: 'Recettes',
    notices: 'Annonces',
    pos: 'Étal',
    orders: 'Commandes',
    notifications: 'Annonces',
    profile: 'Profil',
  },
  de: {
    baskets: 'Körbe',
    recipes: 'Rezepte',
    notices: 'Mitteilungen',
    pos: 'Markt',
    orders: 'Bestellungen',
    notifications: 'Mitteilungen',
    profile: 'Profil',
  },
});
