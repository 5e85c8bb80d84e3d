import { noticeKind } from './kind.ts';

type Shortfall = { date: string; items: string[] };

export const repeatNotices = {
  repeat_short: noticeKind<Shortfall>({
    en: {
      title: 'Some regular extras could not be added',
      body: 'For {{date, day}}: {{items, list}}. There was not enough in stock, or the basket already holds 10. You pay only for what was added.',
    },
    es: {
      title: 'No se pudieron añadir algunos extras habituales',
      body: 'Para el {{date, day}}: {{items, list}}. No había suficientes existencias o la cesta ya lleva 10. Solo pagas lo que se ha añadido.',
    },
    fr: {
      title: 'Des extras habituels n’ont pas pu être ajoutés',
      body: 'Pour le {{date, day}} : {{items, list}}. Le stock était insuffisant ou le panier en contient déjà 10. Vous ne payez que ce qui a été ajouté.',
    },
    de: {
      title: 'Einige regelmäßige Extras fehlen',
      body: 'Für {{date, day}}: {{items, list}}. Der Vorrat reichte nicht, oder im Korb sind schon 10. Du zahlst nur, was hinzugefügt wurde.',
    },
  }),
  repeat_missed: noticeKind<Shortfall>({
    en: {
      title: 'Your regular extras could not be added',
      body: 'The basket for {{date, day}} closed before they were added: {{items, list}}. You will not be charged for them.',
    },
    es: {
      title: 'No se pudieron añadir tus extras habituales',
      body: 'La cesta del {{date, day}} se cerró antes de añadirlos: {{items, list}}. No se te cobrarán.',
    },
    fr: {
      title: 'Vos extras habituels n’ont pas pu être ajoutés',
      body: 'Le panier du {{date, day}} a été clos avant leur ajout : {{items, list}}. Ils ne vous seront pas facturés.',
    },
    de: {
      title: 'Deine regelmäßigen Extras fehlen',
      body: 'Der Korb für {{date, day}} wurde vorher geschlossen: {{items, list}}. Sie werden nicht berechnet.',
    },
  }),
  repeat_repriced: noticeKind<{ date: string; name: string; before: number; after: number }>({
    en: {
      title: '{{name}}: new price',
      body: 'Added to your basket for {{date, day}} at {{after, money}} instead of {{before, money}}. You can take it out until the basket closes.',
    },
    es: {
      title: '{{name}}: nuevo precio',
      body: 'Se ha añadido a tu cesta del {{date, day}} a {{after, money}} en lugar de {{before, money}}. Puedes quitarlo hasta que se cierre la cesta.',
    },
    fr: {
      title: '{{name}} : nouveau prix',
      body: 'Ajouté à votre panier du {{date, day}} à {{after, money}} au lieu de {{before, money}}. Vous pouvez le retirer jusqu’à la clôture du panier.',
    },
    de: {
      title: '{{name}}: neuer Preis',
      body: 'Für {{after, money}} statt {{before, money}} in deinen Korb für {{date, day}} gelegt. Bis der Korb schließt, kannst du es herausnehmen.',
    },
  }),
};
