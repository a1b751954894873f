// Keeps the page, script and fonts that this visit loaded, for the service worker to serve offline.

const APP_FILE = /^\/(_expo|assets)\//;

export async function keepAppFiles() {
  if (__DEV__ || !isSecureContext) return;
  // Without this a browser that is short of space may evict everything, unsent work included.
  navigator.storage.persist();
  const loaded = performance.getEntriesByType("resource").map(({ name }) => name);
  const urls = new Set([
    `${location.origin}/`,
    ...loaded.filter((url) => APP_FILE.test(url.slice(location.origin.length))),
  ]);
  const cache = await caches.open("app-files");
  await cache.addAll([...urls]);
  const outdated = (await cache.keys()).filter((request) => !urls.has(request.url));
  await Promise.all(outdated.map((request) => cache.delete(request)));
  await navigator.serviceWorker.register("/service-worker.js");
}
