import { noticeKind } from './kind.ts';

/** `reason` is what staff wrote, as a paragraph of its own, or empty. */
type ClosureParams = { dates: string[]; count: number; reason: string };

export const planNotices = {
  baskets_closed: noticeKind<ClosureParams>({
    en: {
      title_one: 'Basket cancelled: we are closed',
      title: 'Baskets cancelled: we are closed',
      body_one:
        'Your pickup point is closed on {{dates, days}}. That basket is cancelled, and you will not be charged for it.{{reason}}',
      body: 'Your pickup point is closed on {{dates, days}}. Those baskets are cancelled, and you will not be charged for them.{{reason}}',
    },
    es: {
      title_one: 'Cesta cancelada por cierre',
      title: 'Cestas canceladas por cierre',
      body_one:
        'Tu punto de recogida cierra el {{dates, days}}. Esa cesta queda cancelada y no se te cobrará.{{reason}}',
      body: 'Tu punto de recogida cierra estos días: {{dates, days}}. Esas cestas quedan canceladas y no se te cobrarán.{{reason}}',
    },
    fr: {
      title_one: 'Panier annulé pour fermeture',
      title: 'Paniers annulés pour fermeture',
      body_one:
        'Votre point de retrait est fermé le {{dates, days}}. Ce panier est annulé et ne vous sera pas facturé.{{reason}}',
      body: 'Votre point de retrait est fermé les {{dates, days}}. Ces paniers sont annulés et ne vous seront pas facturés.{{reason}}',
    },
    de: {
      title_one: 'Korb entfällt: Wir haben geschlossen',
      title: 'Körbe entfallen: Wir haben geschlossen',
      body_one:
        'Deine Abholstelle ist am {{dates, days}} geschlossen. Dieser Korb entfällt und wird nicht berechnet.{{reason}}',
      body: 'Deine Abholstelle ist am {{dates, days}} geschlossen. Diese Körbe entfallen und werden nicht berechnet.{{reason}}',
    },
  }),
  orders_closed: noticeKind<ClosureParams>({
    en: {
      title_one: 'Order cancelled: we are closed',
      title: 'Orders cancelled: we are closed',
      body_one:
        'The pickup point is closed on {{dates, days}}. Your order is cancelled, and you will not be charged for it.{{reason}}',
      body: 'The pickup point is closed on {{dates, days}}. Your {{count}} orders are cancelled, and you will not be charged for them.{{reason}}',
    },
    es: {
      title_one: 'Pedido anulado por cierre',
      title: 'Pedidos anulados por cierre',
      body_one:
        'El punto de recogida cierra el {{dates, days}}. Tu pedido queda anulado y no se te cobrará.{{reason}}',
      body: 'El punto de recogida cierra el {{dates, days}}. Tus {{count}} pedidos quedan anulados y no se te cobrarán.{{reason}}',
    },
    fr: {
      title_one: 'Commande annulée pour fermeture',
      title: 'Commandes annulées pour fermeture',
      body_one:
        'Le point de retrait est fermé le {{dates, days}}. Votre commande est annulée et ne vous sera pas facturée.{{reason}}',
      body: 'Le point de retrait est fermé le {{dates, days}}. Vos {{count}} commandes sont annulées et ne vous seront pas facturées.{{reason}}',
    },
    de: {
      title_one: 'Bestellung storniert: Wir haben geschlossen',
      title: 'Bestellungen storniert: Wir haben geschlossen',
      body_one:
        'Die Abholstelle ist am {{dates, days}} geschlossen. Deine Bestellung ist storniert und wird nicht berechnet.{{reason}}',
      body: 'Die Abholstelle ist am {{dates, days}} geschlossen. Deine {{count}} Bestellungen sind storniert und werden nicht berechnet.{{reason}}',
    },
  }),
  baskets_reopened: noticeKind<ClosureParams>({
    en: {
      title_one: 'Your basket is back',
      title: 'Your baskets are back',
      body_one:
        'Your pickup point is open on {{dates, days}}, so that basket is coming after all. Any extras need adding again.',
      body: 'Your pickup point is open on {{dates, days}}, so those baskets are coming after all. Any extras need adding again.',
    },
    es: {
      title_one: 'Tu cesta vuelve',
      title: 'Tus cestas vuelven',
      body_one:
        'Tu punto de recogida abre el {{dates, days}}, así que esa cesta sí llegará. Si tenías extras, añádelos de nuevo.',
      body: 'Tu punto de recogida abre estos días: {{dates, days}}. Esas cestas sí llegarán. Si tenías extras, añádelos de nuevo.',
    },
    fr: {
      title_one: 'Votre panier est rétabli',
      title: 'Vos paniers sont rétablis',
      body_one:
        'Votre point de retrait est ouvert le {{dates, days}} : ce panier sera bien livré. Les extras sont à ajouter de nouveau.',
      body: 'Votre point de retrait est ouvert les {{dates, days}} : ces paniers seront bien livrés. Les extras sont à ajouter de nouveau.',
    },
    de: {
      title_one: 'Dein Korb kommt doch',
      title: 'Deine Körbe kommen doch',
      body_one:
        'Deine Abholstelle ist am {{dates, days}} geöffnet, dieser Korb kommt also doch. Extras musst du neu hinzufügen.',
      body: 'Deine Abholstelle ist am {{dates, days}} geöffnet, diese Körbe kommen also doch. Extras musst du neu hinzufügen.',
    },
  }),
  extras_trimmed: noticeKind<{ date: string; changes: string[] }>({
    en: {
      title: 'Fewer extras in your basket',
      body: 'Your basket for {{date, day}} now includes more of something that you had added, and holds at most 10 of each. Your extras went down: {{changes, list}}. You pay only for those that are left.',
    },
    es: {
      title: 'Menos extras en tu cesta',
      body: 'Tu cesta del {{date, day}} incluye ahora más de algo que habías añadido, y caben 10 de cada producto como máximo. Tus extras han bajado: {{changes, list}}. Solo pagas los que quedan.',
    },
    fr: {
      title: 'Moins d’extras dans votre panier',
      body: 'Votre panier du {{date, day}} comprend désormais davantage d’un produit que vous aviez ajouté, dans la limite de 10 par produit. Vos extras ont baissé : {{changes, list}}. Vous ne payez que ceux qui restent.',
    },
    de: {
      title: 'Weniger Extras in deinem Korb',
      body: 'Dein Korb für {{date, day}} enthält jetzt mehr von etwas, das du hinzugefügt hattest, und fasst höchstens 10 je Produkt. Deine Extras wurden verringert: {{changes, list}}. Du zahlst nur die übrigen.',
    },
  }),
  basket_withdrawn: noticeKind<{ date: string }>({
    en: {
      title: 'No basket on {{date, day}}',
      body: 'Your plan no longer has a basket on {{date, day}}. You will not be charged for it, or for the extras that you had added.',
    },
    es: {
      title: 'Sin cesta el {{date, day}}',
      body: 'Tu plan ya no incluye cesta el {{date, day}}. No se te cobrarán ni la cesta ni los extras que habías añadido.',
    },
    fr: {
      title: 'Pas de panier le {{date, day}}',
      body: 'Votre formule ne comprend plus de panier le {{date, day}}. Ni le panier ni les extras que vous aviez ajoutés ne vous seront facturés.',
    },
    de: {
      title: 'Kein Korb am {{date, day}}',
      body: 'In deinem Abo gibt es am {{date, day}} keinen Korb mehr. Weder der Korb noch deine Extras werden berechnet.',
    },
  }),
  plan_repriced: noticeKind<{ plan: string; before: number; after: number }>({
    en: {
      title: 'Your basket has a new price',
      body: '{{plan}} now costs {{after, money}} instead of {{before, money}}. Baskets that are already being prepared keep their price.',
    },
    es: {
      title: 'Tu cesta tiene un nuevo precio',
      body: '{{plan}} cuesta ahora {{after, money}} en lugar de {{before, money}}. Las cestas ya en preparación mantienen su precio.',
    },
    fr: {
      title: 'Le prix de votre panier change',
      body: '{{plan}} coûte désormais {{after, money}} au lieu de {{before, money}}. Les paniers déjà en préparation gardent leur prix.',
    },
    de: {
      title: 'Dein Korb hat einen neuen Preis',
      body: '{{plan}} kostet jetzt {{after, money}} statt {{before, money}}. Körbe, die schon gepackt werden, behalten ihren Preis.',
    },
  }),
  plan_rescheduled: noticeKind<{ plan: string; date: string }>({
    en: {
      title: 'Your basket dates have changed',
      body: '{{plan}} has new delivery dates or a new deadline for changes. Its day is {{date, weekday}}. See Baskets for the dates, and for which basket is now free.',
    },
    es: {
      title: 'Las fechas de tu cesta han cambiado',
      body: '{{plan}} tiene nuevas fechas de entrega o un nuevo plazo para cambios. Su día es el {{date, weekday}}. Consulta en Cestas las fechas y qué cesta es gratis ahora.',
    },
    fr: {
      title: 'Les dates de votre panier changent',
      body: '{{plan}} a de nouvelles dates de livraison ou un nouveau délai de modification. Son jour est le {{date, weekday}}. Paniers indique les dates, et quel panier est désormais offert.',
    },
    de: {
      title: 'Deine Korbtermine haben sich geändert',
      body: '{{plan}} hat neue Liefertermine oder eine neue Änderungsfrist. Liefertag ist {{date, weekday}}. Unter Körbe siehst du die Termine und welcher Korb jetzt gratis ist.',
    },
  }),
};
