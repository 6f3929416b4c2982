import { CommandError, parseInput, type Business } from '@kezek/domain';
import { Router, type Request } from 'express';
import { hashSha256 } from '../common/secrets';
import { getBusinessCollections } from '../database/collections';
import type { Backend, BusinessContext } from '../pipeline/context';
import { executeOnce } from '../pipeline/idempotency';
import { authenticateApiKey } from './apiKeys';
import { getBearerToken } from './getBearerToken';
import { authenticateGuest } from './guestTokens';
import type { Route } from './routes';
import { guestRoutes, platformRoutes } from './routeTables';

const IDEMPOTENCY_KEY_HEADER = 'Idempotency-Key';

function runBusinessTransaction(
  { firestore, getNowMs }: Backend,
  business: Business,
  execute: (context: BusinessContext) => Promise<unknown>,
): Promise<unknown> {
  const collections = getBusinessCollections(firestore, business.id);
  return firestore.runTransaction((transaction) =>
    execute({ firestore, transaction, collections, business, nowMs: getNowMs() }),
  );
}

async function runRoute<Context extends BusinessContext>(
  route: Route<Context>,
  context: Context,
  request: Request,
): Promise<unknown> {
  if (!route.modules.some((moduleName) => context.business.enabledModules.includes(moduleName))) {
    throw new CommandError('module_disabled', `The route needs the module "${route.modules.join('" or "')}".`);
  }

  const input = parseInput(route.input, {
    ...(route.method === 'get' ? request.query : request.body),
    ...request.params,
  });
  const idempotencyKey = request.get(IDEMPOTENCY_KEY_HEADER);
  if (route.method === 'get' || !idempotencyKey) return route.handle(context, input);

  const recordRef = context.collections.idempotencyRecords.doc(hashSha256(`${request.path} ${idempotencyKey}`));
  return executeOnce(context, await context.transaction.get(recordRef), input, () => route.handle(context, input));
}

/** The guest and platform routes. Each request is authenticated, then handled in one transaction. */
export function createApiRouter(backend: Backend): Router {
  const router = Router();

  for (const route of guestRoutes) {
    router[route.method](`/guest/:businessId/:guestToken${route.path}`, async (request: Request, response) => {
      const { business, tableId } = await authenticateGuest(backend.firestore, request.params);
      response.json(
        await runBusinessTransaction(backend, business, (context) => runRoute(route, { ...context, tableId }, request)),
      );
    });
  }

  for (const route of platformRoutes) {
    router[route.method](route.path, async (request, response) => {
      const business = await authenticateApiKey(backend.firestore, getBearerToken(request));

      if (route.method === 'post' && !request.get(IDEMPOTENCY_KEY_HEADER)) {
        throw new CommandError('invalid_input', `A POST needs an ${IDEMPOTENCY_KEY_HEADER} header.`, {
          field: IDEMPOTENCY_KEY_HEADER,
        });
      }
      response.json(await runBusinessTransaction(backend, business, (context) => runRoute(route, context, request)));
    });
  }

  return router;
}
