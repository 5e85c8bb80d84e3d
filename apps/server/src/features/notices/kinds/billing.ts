import { noticeKind } from './kind.ts';

export const billingNotices = {
  statement_issued: noticeKind<{ month: string }>({
    en: {
      title: 'Your statement for {{month, month}}',
      body: 'It is in Profile, with your balance and how to pay.',
    },
    es: {
      title: 'Tu extracto de {{month, month}}',
      body: 'Lo tienes en Perfil, junto con tu saldo y cómo pagar.',
    },
    fr: {
      title: 'Votre relevé : {{month, month}}',
      body: 'Il se trouve dans Profil, avec votre solde et les modalités de paiement.',
    },
    de: {
      title: 'Deine Abrechnung für {{month, month}}',
      body: 'Du findest sie im Profil, mit deinem Saldo und den Zahlungshinweisen.',
    },
  }),
};
