import { noticeKind } from './kind.ts';

const placed = {
  en: 'For pickup on {{date, day}}, {{total, money}} in all.',
  es: 'Para recoger el {{date, day}}, {{total, money}} en total.',
  fr: 'À retirer le {{date, day}}, {{total, money}} au total.',
  de: 'Zur Abholung am {{date, day}}, insgesamt {{total, money}}.',
};

const notPlaced = {
  en: 'Your standing order was not placed',
  es: 'Tu pedido fijo no se ha realizado',
  fr: 'Votre commande récurrente n’a pas été passée',
  de: 'Deine Dauerbestellung wurde nicht aufgegeben',
};

export const standingOrderNotices = {
  standing_placed: noticeKind<{ date: string; total: number }>({
    en: { title: 'Your standing order was placed', body: placed.en },
    es: { title: 'Tu pedido fijo se ha realizado', body: placed.es },
    fr: { title: 'Votre commande récurrente a été passée', body: placed.fr },
    de: { title: 'Deine Dauerbestellung wurde aufgegeben', body: placed.de },
  }),
  standing_changed: noticeKind<{ date: string; total: number; details: { text: string }[] }>({
    en: {
      title: 'Your standing order was placed with changes',
      body: placed.en,
      details: {
        removed: 'Removed: {{name}}',
        reduced: 'Reduced: {{name}} {{from}} → {{to}}',
        repriced: 'New price: {{name}} {{from, money}} → {{to, money}}',
      },
    },
    es: {
      title: 'Tu pedido fijo se ha realizado con cambios',
      body: placed.es,
      details: {
        removed: 'Eliminado: {{name}}',
        reduced: 'Reducido: {{name}} {{from}} → {{to}}',
        repriced: 'Nuevo precio: {{name}} {{from, money}} → {{to, money}}',
      },
    },
    fr: {
      title: 'Votre commande récurrente a été passée avec des changements',
      body: placed.fr,
      details: {
        removed: 'Retiré : {{name}}',
        reduced: 'Réduit : {{name}} {{from}} → {{to}}',
        repriced: 'Nouveau prix : {{name}} {{from, money}} → {{to, money}}',
      },
    },
    de: {
      title: 'Deine Dauerbestellung wurde mit Änderungen aufgegeben',
      body: placed.de,
      details: {
        removed: 'Entfernt: {{name}}',
        reduced: 'Verringert: {{name}} {{from}} → {{to}}',
        repriced: 'Neuer Preis: {{name}} {{from, money}} → {{to, money}}',
      },
    },
  }),
  standing_sold_out: noticeKind<{ date: string; names: string[] }>({
    en: {
      title: notPlaced.en,
      body: 'Everything was sold out for {{date, day}}: {{names, list}}.',
    },
    es: {
      title: notPlaced.es,
      body: 'Todo estaba agotado para el {{date, day}}: {{names, list}}.',
    },
    fr: { title: notPlaced.fr, body: 'Tout était épuisé pour le {{date, day}} : {{names, list}}.' },
    de: { title: notPlaced.de, body: 'Für {{date, day}} war alles ausverkauft: {{names, list}}.' },
  }),
  standing_missed: noticeKind<{ date: string }>({
    en: {
      title: notPlaced.en,
      body: 'Orders for {{date, day}} closed before it could be placed. Contact the co-op if you still need it.',
    },
    es: {
      title: notPlaced.es,
      body: 'Los pedidos para el {{date, day}} se cerraron antes de poder realizarlo. Contacta con la cooperativa si aún lo necesitas.',
    },
    fr: {
      title: notPlaced.fr,
      body: 'Les commandes du {{date, day}} ont été closes avant son envoi. Contactez la coopérative si vous en avez encore besoin.',
    },
    de: {
      title: notPlaced.de,
      body: 'Für {{date, day}} war schon Bestellschluss. Wende dich an die Kooperative, wenn du sie noch brauchst.',
    },
  }),
  standing_closed: noticeKind<{ dates: string[]; reason: string }>({
    en: {
      title: 'No standing order while we are closed',
      body: 'The pickup point is closed on {{dates, days}}, so your standing order will not be placed for then.{{reason}}',
    },
    es: {
      title: 'Sin pedido fijo durante el cierre',
      body: 'El punto de recogida cierra el {{dates, days}}, así que tu pedido fijo no se realizará para entonces.{{reason}}',
    },
    fr: {
      title: 'Pas de commande récurrente pendant la fermeture',
      body: 'Le point de retrait est fermé le {{dates, days}} : votre commande récurrente ne sera pas passée pour cette période.{{reason}}',
    },
    de: {
      title: 'Keine Dauerbestellung während der Schließung',
      body: 'Die Abholstelle ist am {{dates, days}} geschlossen. Deine Dauerbestellung wird dafür nicht aufgegeben.{{reason}}',
    },
  }),
  standing_reopened: noticeKind<{ dates: string[] }>({
    en: {
      title: 'Your standing order is back',
      body: 'The pickup point is open on {{dates, days}} after all, so your standing order will be placed as usual.',
    },
    es: {
      title: 'Tu pedido fijo vuelve',
      body: 'Al final, el punto de recogida abre el {{dates, days}}, así que tu pedido fijo se realizará como siempre.',
    },
    fr: {
      title: 'Votre commande récurrente est rétablie',
      body: 'Le point de retrait est finalement ouvert le {{dates, days}} : votre commande récurrente sera passée comme d’habitude.',
    },
    de: {
      title: 'Deine Dauerbestellung läuft wieder',
      body: 'Die Abholstelle ist am {{dates, days}} doch geöffnet. Deine Dauerbestellung wird wie gewohnt aufgegeben.',
    },
  }),
  standing_no_pickup: noticeKind<{ date: string }>({
    en: {
      title: notPlaced.en,
      body: 'You have no pickup point that is open on {{date, day}}. Choose one in Profile, or change the order’s days.',
    },
    es: {
      title: notPlaced.es,
      body: 'No tienes un punto de recogida abierto el {{date, day}}. Elige uno en Perfil o cambia los días del pedido.',
    },
    fr: {
      title: notPlaced.fr,
      body: 'Vous n’avez pas de point de retrait ouvert le {{date, day}}. Choisissez-en un dans Profil ou changez les jours de la commande.',
    },
    de: {
      title: notPlaced.de,
      body: 'Du hast keine Abholstelle, die am {{date, day}} geöffnet ist. Wähle eine im Profil oder ändere die Tage der Bestellung.',
    },
  }),
};
