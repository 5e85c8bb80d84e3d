import { noticeKind } from './kind.ts';

export const orderNotices = {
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
