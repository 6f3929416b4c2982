import { join } from 'node:path';
import express, { Router } from 'express';

// `npm run build:web` writes the pages beside the bundle, so that they are deployed with it.
const WEB_DIRECTORY = join(__dirname, 'web');

const PAGE_HEADERS = {
  'Cache-Control': 'no-cache',
  'Content-Security-Policy': "script-src 'self'; object-src 'none'; base-uri 'none'; frame-ancestors 'none'",
  // The guest page's address contains the table's token.
  'Referrer-Policy': 'strict-origin',
};

/** Serves `/admin` and `/guest`. Their links are relative, because a request arrives without the function's prefix. */
export function createWebPageRouter(): Router {
  const router = Router({ strict: true });

  router.get('/admin/', (_request, response) => response.redirect('../admin'));
  router.use('/assets', express.static(join(WEB_DIRECTORY, 'assets'), { immutable: true, maxAge: '1y' }));
  router.use(
    express.static(WEB_DIRECTORY, { extensions: ['html'], setHeaders: (response) => response.set(PAGE_HEADERS) }),
  );
  return router;
}
