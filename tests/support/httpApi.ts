import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import supertest from 'supertest';
import { firestore } from '../../dev/fixtures/emulatorFirestore';
import type { TestBusiness } from '../../dev/fixtures/TestBusiness';
import { createHttpApp } from '../../functions/src/http/createHttpApp';

/** The real HTTP app, served in this process on the emulators' data. */
export const httpApi = supertest(createHttpApp({ firestore, getNowMs: Date.now }, getAuth()));

/** Calls the platform API with a new API key of `business`. Paths are relative to `/api/v1`. */
export async function createPlatformClient(business: TestBusiness) {
  const apiKey = await business.createApiKey();

  return {
    apiKey,
    get: (path: string) => httpApi.get(`/api/v1${path}`).auth(apiKey, { type: 'bearer' }),
    post: (path: string, body: object, idempotencyKey: string = randomUUID()) =>
      httpApi.post(`/api/v1${path}`).auth(apiKey, { type: 'bearer' }).set('Idempotency-Key', idempotencyKey).send(body),
  };
}
