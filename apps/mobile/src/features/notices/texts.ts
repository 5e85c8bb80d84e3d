import { defineCatalog } from '@/i18n/catalog';

export const { t, useTexts } = defineCatalog('notices', {
  en: {
    empty: 'Nothing yet',
    emptyHint: 'News from the co-op appears here.',
    unread: 'New',
    on: 'Notifications on',
    onHint: 'For new notices, while the app is open',
    off: 'Notifications off',
    undeterminedHint: 'Tap to turn them on',
    deniedHint: 'Allow them in this device’s settings. Notices still appear in the list.',
    turnOn: 'Turn on notifications',
  },
  es: {
    empty: 'Nada todavía',
    emptyHint: 'Aquí aparecerán las novedades de la cooperativa.',
    unread: 'Nuevo',
    on: 'Notificaciones activadas',
    onHint: 'Para los avisos nuevos, con la app abierta',
    off: 'Notificaciones desactivadas',
    undeterminedHint: 'Toca para activarlas',
    deniedHint:
      'Permítelas en los ajustes del dispositivo. Los avisos siguen apareciendo en la lista.',
    turnOn: 'Activar notificaciones',
  },
  fr: {
    empty: 'Rien pour l’instant',
    emptyHint: 'Les nouvelles de la coopérative apparaîtront ici.',
    unread: 'Nouveau',
    on: 'Notifications activées',
    onHint: 'Pour les nouvelles annonces, quand l’app est ouverte',
    off: 'Notifications désactivées',
    undeterminedHint: 'Touchez pour les activer',
    deniedHint:
      'Autorisez-les dans les réglages de l’appareil. Les annonces restent dans la liste.',
    turnOn: 'Activer les notifications',
  },
  de: {
    empty: 'Noch nichts',
    emptyHint: 'Neues von der Kooperative erscheint hier.',
    unread: 'Neu',
    on: 'Benachrichtigungen an',
    onHint: 'Für neue Mitteilungen, solange die App offen ist',
    off: 'Benachrichtigungen aus',
    undeterminedHint: 'Zum Einschalten tippen',
    deniedHint: 'Erlaube sie in den Geräteeinstellungen. Mitteilungen stehen weiter in der Liste.',
    turnOn: 'Benachrichtigungen einschalten',
  },
});
