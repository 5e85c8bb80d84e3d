import 'expo-router/testing-library';
import './network';
import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { listen as mockListen, phone as mockPhone, resetPhone } from './phone';

configure({ asyncUtilTimeout: 20_000 });
beforeEach(resetPhone);

AppState.currentState = 'active';
AppState.addEventListener = (_, listener) => mockListen('appState', listener);

// expo-sqlite's own key-value store runs, on Node's SQLite.
jest.mock('expo-sqlite', () => ({
  openDatabaseSync: () => {
    const { database } = mockPhone;
    return {
      execSync: (sql) => database.exec(sql),
      runSync: (sql, ...values) => database.prepare(sql).run(...values),
      getFirstSync: (sql, ...values) => database.prepare(sql).get(...values) ?? null,
      getAllSync: (sql, ...values) => database.prepare(sql).all(...values),
      withTransactionSync: (work) => work(),
    };
  },
}));

jest.mock('expo-secure-store', () => ({
  getItem: (key) => mockPhone.keychain.get(key) ?? null,
  setItem: (key, value) => mockPhone.keychain.set(key, value),
  deleteItemAsync: async (key) => mockPhone.keychain.delete(key),
}));

jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => require('node:crypto').randomFillSync(array),
}));

jest.mock('expo-localization', () => ({
  getLocales: () => mockPhone.locales.map((languageTag) => ({ languageTag })),
}));

jest.mock('expo-print', () => ({
  printAsync: async ({ html }) => mockPhone.printed.push(html),
}));

jest.mock('expo-network', () => ({
  addNetworkStateListener: (listener) => mockListen('network', listener),
}));

jest.mock('expo-notifications', () => {
  const status = () => ({
    granted: mockPhone.permission === 'granted',
    canAskAgain: mockPhone.permission !== 'denied',
  });
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler() {},
    async setNotificationChannelAsync() {},
    getPermissionsAsync: async () => status(),
    async requestPermissionsAsync() {
      mockPhone.permission = mockPhone.answer;
      return status();
    },
    scheduleNotificationAsync: async (request) =>
      (request.trigger ? mockPhone.scheduled : mockPhone.shown).push(request),
    cancelAllScheduledNotificationsAsync: async () => mockPhone.scheduled.splice(0),
    dismissAllNotificationsAsync: async () => mockPhone.shown.splice(0),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse() {},
    addNotificationResponseReceivedListener: (listener) => mockListen('tap', listener),
  };
});
