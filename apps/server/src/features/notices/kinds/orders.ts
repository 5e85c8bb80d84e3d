import { noticeKind } from './kind.ts';

export const orderNotices = {
  order_ready: noticeKind<{ date: string; place: string }>({
    en: {
      title: 'Your order is ready',
      body: 'Your order for {{date, day}} is ready to collect at {{place}}.',
    },
    es: {
      title: 'Tu pedido está listo',
      body: 'Tu pedido del {{date, day}} está listo para recoger en {{place}}.',
    },
    fr: {
      title: 'Votre commande est prête',
      body: 'Votre commande du {{date, day}} est prête à être retirée : {{place}}.',
    },
    de: {
      title: 'Deine Bestellung ist bereit',
      body: 'Deine Bestellung für {{date, day}} kann abgeholt werden: {{place}}.',
    },
  }),
  order_voided: noticeKind<{ date: string }>({
    en: {
      title: 'Order cancelled',
      body: 'The co-op cancelled your order for {{date, day}}. You will not be charged for it.',
    },
    es: {
      title: 'Pedido anulado',
      body: 'La cooperativa ha anulado tu pedido del {{date, day}}. No se te cobrará.',
    },
    fr: {
      title: 'Commande annulée',
      body: 'La coopérative a annulé votre commande du {{date, day}}. Elle ne vous sera pas facturée.',
    },
    de: {
      title: 'Bestellung storniert',
      body: 'Die Kooperative hat deine Bestellung für {{date, day}} storniert. Sie wird nicht berechnet.',
    },
  }),
};
