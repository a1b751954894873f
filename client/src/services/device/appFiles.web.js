// Keeps the page, scripts and fonts that this visit loaded, for the service worker to serve offline.

import pLimit from "p-limit";

const APP_FILE = /^\/(_expo|assets)\//;
const PAGE = `${location.origin}/`;

const inTurn = pLimit(1);
const loaded = new Set();

function note(entries) {
  for (const { name } of entries) {
    if (APP_FILE.test(name.slice(location.origin.length))) loaded.add(name);
  }
}

// The browser's own list of what a page loaded ends at 250, which thumbnails soon reach.
const observer = new PerformanceObserver((list) => note(list.getEntries()));
observer.observe({ type: "resource", buffered: true });

/** The server's page, or null if it starts another release than the one that is running. */
async function pageOfThisRelease() {
  const page = await fetch(PAGE);
  if (!page.ok) throw new Error(`The page came with status ${page.status}.`);
  const html = await page.clone().text();
  const scripts = [...document.querySelectorAll("body > script[src^='/_expo/']")];
  return scripts.every((script) => html.includes(script.getAttribute("src"))) ? page : null;
}

/** The release that was kept before stays whole until all of this one is in. */
async function keep() {
  const page = await pageOfThisRelease();
  if (!page) return;
  note(observer.takeRecords());
  const cache = await caches.open("app-files");
  const kept = (await cache.keys()).map(({ url }) => url).filter((url) => url !== PAGE);
  // To store a script again would discard the browser's compiled copy of it.
  await cache.addAll([...loaded].filter((url) => !kept.includes(url)));
  await cache.put(PAGE, page);
  await Promise.all(kept.filter((url) => !loaded.has(url)).map((url) => cache.delete(url)));
  await navigator.serviceWorker.register("/service-worker.js");
}

/** Call it once every part that the user can open has been loaded. */
export async function keepAppFiles() {
  if (__DEV__ || !isSecureContext) return;
  // Without this a browser that is short of space may evict everything, unsent work included.
  navigator.storage.persist();
  await inTurn(keep);
}

export async function reloadIfOutdated() {
  if (!(await pageOfThisRelease())) location.reload();
}
