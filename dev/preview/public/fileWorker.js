// Serves the preview's stored files, so that their URIs work as image sources after a reload.

self.addEventListener('message', () => self.clients.claim());

self.addEventListener('fetch', (event) => {
  if (!new URL(event.request.url).pathname.startsWith('/stored-files/')) return;
  event.respondWith(
    self.caches
      .match(event.request, { ignoreSearch: true })
      .then((response) => response ?? new Response(null, { status: 404 })),
  );
});
