import { defineCatalog } from '@/i18n/catalog';

export const { useTexts } = defineCatalog('account', {
  en: {
    title: 'My account',
    mailNotices: 'Notices by e-mail',
    mailNoticesDetail: 'So they reach you while the app is closed',
    changePassword: 'Change password',
    changePasswordDetail: 'Signs you out on your other devices',
    passwordChanged: 'Password changed',
    sessions: 'Where you are signed in',
    since: 'Since {{time}}',
    thisDevice: 'This device',
    endOthers: 'Sign out everywhere else',
    othersEnded: 'Signed out everywhere else',
    download: 'Download my data',
    downloadDetail: 'Everything the co-op keeps about you, in one file',
    downloading: 'Collecting your data…',
    downloadFailed: 'The file could not be saved',
    delete: 'Delete account',
    deleteQuestion: 'Delete your account?',
    deleteGone: 'Your name, e-mail and other personal details are deleted. This cannot be undone.',
    deleteBaskets:
      'Your coming baskets are cancelled. One that is already being prepared is still charged.',
    deleteOrders:
      'Your standing orders end, and orders for later days are cancelled unless they are already packed.',
    deleteKept:
      'The co-op keeps its totals, and issued statements with your name on them. Anything you owe is still due.',
    deleteForGood: 'Delete for good',
    deleted: 'Your account has been deleted',
  },
  es: {
    title: 'Mi cuenta',
    mailNotices: 'Avisos por correo',
    mailNoticesDetail: 'Para que te lleguen con la app cerrada',
    changePassword: 'Cambiar contraseña',
    changePasswordDetail: 'Cierra la sesión en tus otros dispositivos',
    passwordChanged: 'Contraseña cambiada',
    sessions: 'Tus sesiones abiertas',
    since: 'Desde el {{time}}',
    thisDevice: 'Este dispositivo',
    endOthers: 'Cerrar las demás sesiones',
    othersEnded: 'Se han cerrado las demás sesiones',
    download: 'Descargar mis datos',
    downloadDetail: 'Todo lo que la cooperativa guarda sobre ti, en un archivo',
    downloading: 'Reuniendo tus datos…',
    downloadFailed: 'No se ha podido guardar el archivo',
    delete: 'Eliminar cuenta',
    deleteQuestion: '¿Eliminar tu cuenta?',
    deleteGone:
      'Se eliminan tu nombre, tu correo y tus demás datos personales. No se puede deshacer.',
    deleteBaskets:
      'Se cancelan tus próximas cestas. La que ya esté en preparación se cobra igualmente.',
    deleteOrders:
      'Terminan tus pedidos fijos y se anulan los de los próximos días, salvo los que ya estén preparados.',
    deleteKept:
      'La cooperativa conserva los totales y los extractos ya emitidos, que llevan tu nombre. Lo que debas sigue pendiente.',
    deleteForGood: 'Eliminar para siempre',
    deleted: 'Tu cuenta se ha eliminado',
  },
  fr: {
    title: 'Mon compte',
    mailNotices: 'Annonces par e-mail',
    mailNoticesDetail: 'Pour les recevoir quand l’app est fermée',
    changePassword: 'Changer le mot de passe',
    changePasswordDetail: 'Vous déconnecte de vos autres appareils',
    passwordChanged: 'Mot de passe modifié',
    sessions: 'Vos appareils connectés',
    since: 'Depuis le {{time}}',
    thisDevice: 'Cet appareil',
    endOthers: 'Déconnecter les autres appareils',
    othersEnded: 'Les autres appareils sont déconnectés',
    download: 'Télécharger mes données',
    downloadDetail: 'Tout ce que la coopérative conserve sur vous, en un fichier',
    downloading: 'Préparation de vos données…',
    downloadFailed: 'Le fichier n’a pas pu être enregistré',
    delete: 'Supprimer le compte',
    deleteQuestion: 'Supprimer votre compte ?',
    deleteGone:
      'Votre nom, votre e-mail et vos autres données personnelles sont supprimés. C’est irréversible.',
    deleteBaskets:
      'Vos prochains paniers sont annulés. Un panier déjà en préparation reste facturé.',
    deleteOrders:
      'Vos commandes récurrentes prennent fin, et celles des jours suivants sont annulées, sauf si elles sont déjà préparées.',
    deleteKept:
      'La coopérative conserve les totaux et les relevés déjà émis, qui portent votre nom. Tout montant impayé reste dû.',
    deleteForGood: 'Supprimer définitivement',
    deleted: 'Votre compte a été supprimé',
  },
  de: {
    title: 'Mein Konto',
    mailNotices: 'Mitteilungen per E-Mail',
    mailNoticesDetail: 'So erreichen sie dich auch bei geschlossener App',
    changePassword: 'Passwort ändern',
    changePasswordDetail: 'Meldet dich auf deinen anderen Geräten ab',
    passwordChanged: 'Passwort geändert',
    sessions: 'Wo du angemeldet bist',
    since: 'Seit {{time}}',
    thisDevice: 'Dieses Gerät',
    endOthers: 'Überall sonst abmelden',
    othersEnded: 'Überall sonst abgemeldet',
    download: 'Meine Daten herunterladen',
    downloadDetail: 'Alles, was die Kooperative über dich speichert, in einer Datei',
    downloading: 'Deine Daten werden gesammelt …',
    downloadFailed: 'Die Datei konnte nicht gespeichert werden',
    delete: 'Konto löschen',
    deleteQuestion: 'Dein Konto löschen?',
    deleteGone:
      'Dein Name, deine E-Mail-Adresse und deine übrigen persönlichen Daten werden gelöscht. Das lässt sich nicht rückgängig machen.',
    deleteBaskets:
      'Deine kommenden Körbe werden storniert. Ein Korb, der schon gepackt wird, wird noch berechnet.',
    deleteOrders:
      'Deine Dauerbestellungen enden. Bestellungen für spätere Tage werden storniert, wenn sie noch nicht gepackt sind.',
    deleteKept:
      'Die Kooperative behält die Summen und die ausgestellten Abrechnungen mit deinem Namen. Offene Beträge bleiben fällig.',
    deleteForGood: 'Endgültig löschen',
    deleted: 'Dein Konto wurde gelöscht',
  },
});
