// Part of the service worker. A tap on a notification goes to the open app, or else starts the app at its place.
// `data` is set in src/platform/push.web.ts.
const APP_PAGE = /^\/(app|join)?(\/|$)/;

async function openTapped({ notification, path }) {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const apps = windows.filter(({ url }) => APP_PAGE.test(new URL(url).pathname));
  if (apps.length === 0) return self.clients.openWindow(path);
  // Only the tab that holds his account listens.
  for (const app of apps) app.postMessage({ tapped: notification });
  return apps[0].focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openTapped(event.notification.data));
});
