import { CommandError } from '@kezek/domain';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import type { Auth } from 'firebase-admin/auth';
import { createPhotoRouter } from '../photos/createPhotoRouter';
import type { Backend } from '../pipeline/context';
import { createApiRouter } from './createApiRouter';
import { createWebPageRouter } from './createWebPageRouter';
import { handleHttpError } from './handleHttpError';

export function createHttpApp(backend: Backend, auth: Auth): Express {
  const app = express();
  app.disable('x-powered-by');
  app.use(compression());

  // No route authenticates by cookie, so any origin may call the API.
  app.use('/api', cors(), express.json({ limit: '1mb' }));
  app.get('/api/v1/health', (_request, response) => {
    response.set('Cache-Control', 'no-store').json({ nowMs: backend.getNowMs() });
  });
  app.use('/api/v1', createPhotoRouter(backend, auth), createApiRouter(backend));
  app.use(createWebPageRouter());
  app.use((request) => {
    throw new CommandError('not_found', `No route matches ${request.method} ${request.path}.`);
  });
  app.use(handleHttpError);

  return app;
}
