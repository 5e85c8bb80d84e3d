import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

// Only the app's own files are kept here. Answers are kept by the app, per person.
precacheAndRoute(self.RELEASE_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

async function openScreen(path) {
  const address = new URL(`.${path}`, self.registration.scope).href;
  const [open] = await self.clients.matchAll({ type: 'window' });
  await (open ? (await open.focus()).navigate(address) : self.clients.openWindow(address));
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openScreen(event.notification.data.path));
});
