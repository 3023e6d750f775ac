// The web build writes this file's BUILD constant, {version, files}, above this line.

const APP_PAGE = "/app/index.html";
const CACHE_PREFIX = "app-";

self.addEventListener("install", (event) => {
  const stored = caches
    .open(CACHE_PREFIX + BUILD.version)
    .then((cache) => cache.addAll(BUILD.files));
  event.waitUntil(stored.then(() => self.skipWaiting()));
});

// The build before this one stays, because a page that is still open may yet ask for its chunks.
async function dropOldBuilds() {
  const names = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX));
  const older = names.filter((name) => name !== CACHE_PREFIX + BUILD.version).slice(0, -1);
  await Promise.all(older.map((name) => caches.delete(name)));
}

self.addEventListener("activate", (event) => {
  event.waitUntil(dropOldBuilds().then(() => self.clients.claim()));
});

async function storedOrFetched(request) {
  const path = request.mode === "navigate" ? APP_PAGE : new URL(request.url).pathname;
  const options = { ignoreVary: true };
  return (
    (await caches.match(path, { ...options, cacheName: CACHE_PREFIX + BUILD.version })) ??
    (await caches.match(path, options)) ??
    fetch(request)
  );
}

// API calls pass by: the app keeps their answers itself, for each person apart.
self.addEventListener("fetch", (event) => {
  if (event.request.url.startsWith(self.registration.scope)) {
    event.respondWith(storedOrFetched(event.request));
  }
});
