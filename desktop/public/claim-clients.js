// Imported by sw.js. A page asks for this when it has loaded without the service worker.
self.addEventListener('message', (event) => {
  if (event.data?.type === 'CLAIM_CLIENTS') event.waitUntil(self.clients.claim());
});
