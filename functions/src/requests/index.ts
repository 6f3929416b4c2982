import { idSchema, newRequestSchema, type requestCommands } from '@kezek/domain';
import { z } from 'zod';
import { definePlatformRoute, type PlatformRoute } from '../http/routes';
import type { CommandHandlers } from '../pipeline/context';
import { createRequest } from './createRequest';
import { finishRequest } from './finishRequest';
import { getRequestStatus } from './getRequestStatus';
import { handOverRequest } from './handOverRequest';
import { listRequestTypes } from './listRequestTypes';
import { takeRequest } from './takeRequest';

export const requestHandlers: CommandHandlers<typeof requestCommands> = {
  createRequest,
  takeRequest,
  handOverRequest,
  finishRequest,
};

export const requestRoutes: PlatformRoute[] = [
  definePlatformRoute({
    method: 'get',
    path: '/request-types',
    modules: ['requests'],
    input: z.object({}),
    handle: listRequestTypes,
  }),
  definePlatformRoute({
    method: 'post',
    path: '/requests',
    modules: ['requests'],
    input: newRequestSchema,
    handle: createRequest,
  }),
  definePlatformRoute({
    method: 'get',
    path: '/requests/:requestId',
    modules: ['requests'],
    input: z.object({ requestId: idSchema }),
    handle: getRequestStatus,
  }),
];
