import { noticeKind } from './kind.ts';

type Supply = { date: string; name: string; qty: number; total: number };
type Instead = { text: 'instead'; name: string; qty: number };

export const shortageNotices = {
  fell_short: noticeKind<Supply & { supplied: number; details: Instead[] }>({
    en: {
      title: 'Short supply: {{name}}',
      body: 'For {{date, day}} you get {{supplied}} of {{qty}}. Your total is {{total, money}}.',
      details: { instead: 'Instead: {{qty}} × {{name}}, at no extra cost.' },
    },
    es: {
      title: 'No hay suficiente: {{name}}',
      body: 'Para el {{date, day}} recibes {{supplied}} de {{qty}}. Tu total es de {{total, money}}.',
      details: { instead: 'En su lugar: {{qty}} × {{name}}, sin coste adicional.' },
    },
    fr: {
      title: 'Quantité insuffisante : {{name}}',
      body: 'Pour le {{date, day}}, vous en recevez {{supplied}} sur {{qty}}. Votre total est de {{total, money}}.',
      details: { instead: 'À la place : {{qty}} × {{name}}, sans supplément.' },
    },
    de: {
      title: 'Nicht genug da: {{name}}',
      body: 'Für {{date, day}} bekommst du {{supplied}} von {{qty}}. Deine Summe ist {{total, money}}.',
      details: { instead: 'Stattdessen: {{qty}} × {{name}}, ohne Aufpreis.' },
    },
  }),
  supplied_after_all: noticeKind<Supply>({
    en: {
      title: 'Enough after all: {{name}}',
      body: 'For {{date, day}} you get {{qty}} of {{qty}}. Your total is {{total, money}}.',
    },
    es: {
      title: 'Al final hay suficiente: {{name}}',
      body: 'Para el {{date, day}} recibes {{qty}} de {{qty}}. Tu total es de {{total, money}}.',
    },
    fr: {
      title: 'Finalement disponible : {{name}}',
      body: 'Pour le {{date, day}}, vous en recevez {{qty}} sur {{qty}}. Votre total est de {{total, money}}.',
    },
    de: {
      title: 'Doch genug da: {{name}}',
      body: 'Für {{date, day}} bekommst du {{qty}} von {{qty}}. Deine Summe ist {{total, money}}.',
    },
  }),
};
