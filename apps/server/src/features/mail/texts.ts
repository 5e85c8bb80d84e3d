const en = {
  greeting: 'Hello {{name}},',
  signature: 'This e-mail comes from {{coop}}.',
  openApp: 'Open the app',
  amount: '{{cents, money}}',
  invitation: {
    subject: 'Your account at {{coop}}',
    body: '{{coop}} has made you an account for {{email}}. Choose a password to start using it.',
    action: 'Choose a password',
    note: 'The link works once, for {{days}} days.',
  },
  reset: {
    subject: 'Choose a new password for {{coop}}',
    body: 'A new password was requested for {{email}}.',
    action: 'Choose a new password',
    note: 'The link works once, for one hour. If you did not ask for it, ignore this e-mail: your password stays as it is.',
  },
  passwordChanged: {
    subject: 'Your password at {{coop}} was changed',
    body: 'The password for {{email}} was changed, and other devices were signed out. If that was not you, contact the co-op at once.',
  },
  order: {
    subject: 'Your order for {{date, day}}',
    body: 'We have your order. Collect it on {{date, day}} at {{place}}.',
    total: 'Total',
  },
  statement: {
    subject: 'Your statement for {{month, month}}',
    body: 'Here is your statement for {{month, month}}. The attachment has every line, and prints from any browser.',
  },
  notice: {
    note: 'You asked for notices by e-mail. To stop them, open My account in your profile.',
  },
  test: { subject: 'A test from {{coop}}', body: 'E-mail works: this one has reached you.' },
};

const es: typeof en = {
  greeting: 'Hola, {{name}}:',
  signature: 'Este correo te lo envía {{coop}}.',
  openApp: 'Abrir la app',
  amount: '{{cents, money}}',
  invitation: {
    subject: 'Tu cuenta en {{coop}}',
    body: '{{coop}} te ha creado una cuenta con el correo {{email}}. Elige una contraseña para empezar a usarla.',
    action: 'Elegir una contraseña',
    note: 'El enlace sirve una sola vez y caduca en {{days}} días.',
  },
  reset: {
    subject: 'Elige una nueva contraseña para {{coop}}',
    body: 'Se ha solicitado una nueva contraseña para {{email}}.',
    action: 'Elegir una nueva contraseña',
    note: 'El enlace sirve una sola vez y caduca en una hora. Si no lo has pedido tú, ignora este correo: tu contraseña no cambia.',
  },
  passwordChanged: {
    subject: 'Tu contraseña de {{coop}} ha cambiado',
    body: 'La contraseña de {{email}} ha cambiado y se ha cerrado la sesión en los demás dispositivos. Si no has sido tú, contacta cuanto antes con la cooperativa.',
  },
  order: {
    subject: 'Tu pedido para el {{date, day}}',
    body: 'Hemos recibido tu pedido. Recógelo el {{date, day}} en {{place}}.',
    total: 'Total',
  },
  statement: {
    subject: 'Tu extracto de {{month, month}}',
    body: 'Aquí tienes tu extracto de {{month, month}}. El archivo adjunto incluye todo el detalle y se puede imprimir desde cualquier navegador.',
  },
  notice: {
    note: 'Has pedido recibir los avisos por correo. Para dejar de recibirlos, abre Mi cuenta en tu perfil.',
  },
  test: {
    subject: 'Una prueba de {{coop}}',
    body: 'El correo funciona: este mensaje te ha llegado.',
  },
};

const fr: typeof en = {
  greeting: 'Bonjour {{name}},',
  signature: 'Cet e-mail vous est envoyé par {{coop}}.',
  openApp: 'Ouvrir l’app',
  amount: '{{cents, money}}',
  invitation: {
    subject: 'Votre compte chez {{coop}}',
    body: '{{coop}} vous a créé un compte à l’adresse {{email}}. Choisissez un mot de passe pour commencer.',
    action: 'Choisir un mot de passe',
    note: 'Le lien ne sert qu’une fois et expire dans {{days}} jours.',
  },
  reset: {
    subject: 'Choisissez un nouveau mot de passe pour {{coop}}',
    body: 'Un nouveau mot de passe a été demandé pour {{email}}.',
    action: 'Choisir un nouveau mot de passe',
    note: 'Le lien ne sert qu’une fois et expire dans une heure. Si vous n’avez rien demandé, ignorez cet e-mail : votre mot de passe ne change pas.',
  },
  passwordChanged: {
    subject: 'Votre mot de passe chez {{coop}} a été modifié',
    body: 'Le mot de passe de {{email}} a été modifié et les autres appareils ont été déconnectés. Si ce n’était pas vous, contactez la coopérative sans attendre.',
  },
  order: {
    subject: 'Votre commande pour le {{date, day}}',
    body: 'Nous avons bien reçu votre commande. Retirez-la le {{date, day}} : {{place}}.',
    total: 'Total',
  },
  statement: {
    subject: 'Votre relevé : {{month, month}}',
    body: 'Voici votre relevé pour {{month, month}}. La pièce jointe en donne le détail et s’imprime depuis n’importe quel navigateur.',
  },
  notice: {
    note: 'Vous avez demandé à recevoir les annonces par e-mail. Pour arrêter, ouvrez Mon compte dans votre profil.',
  },
  test: {
    subject: 'Un test de {{coop}}',
    body: 'Les e-mails fonctionnent : celui-ci vous est parvenu.',
  },
};

const de: typeof en = {
  greeting: 'Hallo {{name}},',
  signature: 'Diese E-Mail kommt von {{coop}}.',
  openApp: 'App öffnen',
  amount: '{{cents, money}}',
  invitation: {
    subject: 'Dein Konto bei {{coop}}',
    body: '{{coop}} hat für {{email}} ein Konto angelegt. Wähle ein Passwort, dann kann es losgehen.',
    action: 'Passwort wählen',
    note: 'Der Link lässt sich einmal verwenden und gilt {{days}} Tage.',
  },
  reset: {
    subject: 'Wähle ein neues Passwort für {{coop}}',
    body: 'für {{email}} wurde ein neues Passwort angefordert.',
    action: 'Neues Passwort wählen',
    note: 'Der Link lässt sich einmal verwenden und gilt eine Stunde. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail: Dein Passwort bleibt, wie es ist.',
  },
  passwordChanged: {
    subject: 'Dein Passwort bei {{coop}} wurde geändert',
    body: 'das Passwort für {{email}} wurde geändert, und andere Geräte wurden abgemeldet. Wenn du das nicht warst, wende dich sofort an die Kooperative.',
  },
  order: {
    subject: 'Deine Bestellung für {{date, day}}',
    body: 'deine Bestellung ist bei uns angekommen. Hol sie am {{date, day}} hier ab: {{place}}.',
    total: 'Summe',
  },
  statement: {
    subject: 'Deine Abrechnung für {{month, month}}',
    body: 'hier ist deine Abrechnung für {{month, month}}. Der Anhang enthält alle Posten und lässt sich in jedem Browser drucken.',
  },
  notice: {
    note: 'Du hast Mitteilungen per E-Mail gewählt. Um sie abzustellen, öffne Mein Konto in deinem Profil.',
  },
  test: {
    subject: 'Ein Test von {{coop}}',
    body: 'E-Mail funktioniert: Diese hier ist angekommen.',
  },
};

export const MAIL_TEXTS = { en, es, fr, de };
