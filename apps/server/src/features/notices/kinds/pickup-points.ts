import { noticeKind } from './kind.ts';

export const pickupPointNotices = {
  pickup_point_moved: noticeKind<{ from: string; to: string }>({
    en: {
      title: 'Your pickup point has changed',
      body: '{{from}} is closing, so you now collect at {{to}}. Placed orders and baskets that are already being prepared still go to {{from}}. You can choose another pickup point in Profile.',
    },
    es: {
      title: 'Tu punto de recogida ha cambiado',
      body: '{{from}} cierra, así que ahora recoges en {{to}}. Los pedidos ya realizados y las cestas en preparación siguen yendo a {{from}}. Puedes elegir otro punto de recogida en Perfil.',
    },
    fr: {
      title: 'Votre point de retrait a changé',
      body: '{{from}} ferme : votre point de retrait est désormais {{to}}. Les commandes passées et les paniers déjà en préparation restent à retirer à {{from}}. Vous pouvez choisir un autre point de retrait dans Profil.',
    },
    de: {
      title: 'Deine Abholstelle hat sich geändert',
      body: '{{from}} schließt. Deine Abholstelle ist jetzt {{to}}. Aufgegebene Bestellungen und Körbe, die schon gepackt werden, gehen noch an {{from}}. Im Profil kannst du eine andere Abholstelle wählen.',
    },
  }),
  pickup_point_gone: noticeKind<{ from: string }>({
    en: {
      title: 'Choose a new pickup point',
      body: '{{from}} is closing. Please choose another pickup point in Profile. Placed orders and baskets that are already being prepared still go to {{from}}.',
    },
    es: {
      title: 'Elige otro punto de recogida',
      body: '{{from}} cierra. Elige otro punto de recogida en Perfil. Los pedidos ya realizados y las cestas en preparación siguen yendo a {{from}}.',
    },
    fr: {
      title: 'Choisissez un nouveau point de retrait',
      body: '{{from}} ferme. Choisissez un autre point de retrait dans Profil. Les commandes passées et les paniers déjà en préparation restent à retirer à {{from}}.',
    },
    de: {
      title: 'Wähle eine neue Abholstelle',
      body: '{{from}} schließt. Bitte wähle im Profil eine andere Abholstelle. Aufgegebene Bestellungen und Körbe, die schon gepackt werden, gehen noch an {{from}}.',
    },
  }),
};
