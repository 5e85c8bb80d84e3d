import { noticeKind } from './kind.ts';

type Change = { date: string; total: number };

export const actingForNotices = {
  extras_changed_for: noticeKind<Change>({
    en: {
      title: 'Extras changed',
      body: 'The co-op changed the extras in your basket for {{date, day}}. It now comes to {{total, money}}.',
    },
    es: {
      title: 'Extras modificados',
      body: 'La cooperativa ha cambiado los extras de tu cesta del {{date, day}}. El total es ahora de {{total, money}}.',
    },
    fr: {
      title: 'Extras modifiés',
      body: 'La coopérative a modifié les extras de votre panier du {{date, day}}. Le total est maintenant de {{total, money}}.',
    },
    de: {
      title: 'Extras geändert',
      body: 'Die Kooperative hat die Extras in deinem Korb für {{date, day}} geändert. Er kostet jetzt {{total, money}}.',
    },
  }),
  basket_cancelled_for: noticeKind<Change>({
    en: {
      title: 'Basket cancelled',
      body: 'The co-op cancelled your basket for {{date, day}}. You will not be charged for it.',
    },
    es: {
      title: 'Cesta cancelada',
      body: 'La cooperativa ha cancelado tu cesta del {{date, day}}. No se te cobrará.',
    },
    fr: {
      title: 'Panier annulé',
      body: 'La coopérative a annulé votre panier du {{date, day}}. Il ne vous sera pas facturé.',
    },
    de: {
      title: 'Korb storniert',
      body: 'Die Kooperative hat deinen Korb für {{date, day}} storniert. Er wird nicht berechnet.',
    },
  }),
  basket_reinstated: noticeKind<Change>({
    en: {
      title: 'Your basket is back',
      body: 'Your basket for {{date, day}} is coming after all. It comes to {{total, money}}.',
    },
    es: {
      title: 'Cesta recuperada',
      body: 'Tu cesta del {{date, day}} se ha recuperado. El total es de {{total, money}}.',
    },
    fr: {
      title: 'Panier rétabli',
      body: 'Votre panier du {{date, day}} est rétabli. Le total est de {{total, money}}.',
    },
    de: {
      title: 'Dein Korb kommt doch',
      body: 'Dein Korb für {{date, day}} ist wieder eingeplant. Er kostet {{total, money}}.',
    },
  }),
  order_placed_for: noticeKind<Change>({
    en: {
      title: 'Order placed for you',
      body: 'The co-op placed your order for {{date, day}}. It comes to {{total, money}}.',
    },
    es: {
      title: 'Pedido realizado en tu nombre',
      body: 'La cooperativa ha realizado tu pedido para el {{date, day}}. El total es de {{total, money}}.',
    },
    fr: {
      title: 'Commande passée pour vous',
      body: 'La coopérative a passé votre commande pour le {{date, day}}. Le total est de {{total, money}}.',
    },
    de: {
      title: 'Bestellung für dich aufgegeben',
      body: 'Die Kooperative hat deine Bestellung für {{date, day}} aufgegeben. Sie kostet {{total, money}}.',
    },
  }),
};
