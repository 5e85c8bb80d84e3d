import { globSync } from 'node:fs';
import { join } from 'node:path';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { phone } from './phone';

const routesFolder = join(__dirname, '../../src/app');

// A launch loads the app's own modules afresh, so only what was stored survives. These it shares
// with the renderer, or they are slow to load and hold nothing of the app's.
const shared = [
  'react',
  'react/jsx-runtime',
  'react-native',
  'react-native-gesture-handler',
  'react-native-safe-area-context',
  'react-native-reanimated',
  'react-native-svg',
  'expo',
  'expo-font',
  'expo-haptics',
  'expo-image',
  'expo-router',
  'expo-router/js-tabs',
  'expo-status-bar',
  'sonner-native',
  '@food-basket/api',
];
for (const name of shared) {
  const loaded = require(name);
  jest.doMock(name, () => loaded);
}

/** Opens the app with its real routes. Calling it again is a restart. */
export async function launch(location = '/') {
  await cleanup();
  require('sonner-native').toast.dismiss();
  phone.run += 1;
  const routes = {};
  jest.isolateModules(() => {
    for (const file of globSync('**/*.tsx', { cwd: routesFolder })) {
      routes[file.replace('.tsx', '')] = require(join(routesFolder, file));
    }
  });
  // Answers come from a real server, whenever they come.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await render(<ExpoRoot context={getMockContext(routes)} location={location} />);
}

/** Waits until the control is there and enabled, as a person would. */
export async function press(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const openTab = (label) => press(new RegExp(`^${label}`), 'tab');

export async function type(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const see = (text) => screen.findByText(text);

export const seeNo = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

/** Fills in the sign-in screen. The phone asks for the server's address only the first time. */
export async function submitSignIn(coop, { email, password }) {
  await type('E-mail', email);
  if (screen.queryByLabelText('Server address')) await type('Server address', coop.url);
  await type('Password', password);
  await press('Sign in');
}

/** Launches the app and signs in. */
export async function signIn(coop, person) {
  await launch();
  await submitSignIn(coop, person);
  await screen.findAllByRole('tab');
}

/** Brings the app back from the background. */
export const resume = () =>
  act(() => {
    for (const listener of phone.listeners.appState) listener('active');
  });

/** Taps one of `phone.shown`, or one of `phone.scheduled` as if its time had come. */
export const tapNotification = (request) =>
  act(() => {
    for (const listener of phone.listeners.tap) listener({ notification: { request } });
  });
