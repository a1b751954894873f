// Lets the browser reopen the app with no connection, from the files that the page has kept
// (see src/services/device/appFiles.web.js). It never touches the API.

const SLOW_MS = 4000;
const NAMED_BY_CONTENT = /^\/(_expo|assets)\//;

/** The newest page if it comes soon, or else the kept one. Every address is the same page. */
async function page(request) {
  const fresh = fetch(request);
  const slow = new Promise((resolve) => setTimeout(resolve, SLOW_MS));
  const response = await Promise.race([fresh, slow]).catch(() => null);
  if (response && response.status < 500) return response;
  return (await caches.match("/", { ignoreVary: true })) ?? fresh;
}

const file = async (request) =>
  (await caches.match(request, { ignoreVary: true })) ?? fetch(request);

self.addEventListener("install", () => self.skipWaiting());

self.addEventListener("fetch", (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith("/api/")) return;
  if (event.request.mode === "navigate") event.respondWith(page(event.request));
  else if (NAMED_BY_CONTENT.test(pathname)) event.respondWith(file(event.request));
});
