import { z } from 'zod';
import { defineGuestRoute, type GuestRoute } from '../http/routes';
import { getGuestMenu } from './getGuestMenu';
import { getGuestPage } from './getGuestPage';

const emptySchema = z.object({});

export const guestPageRoutes: GuestRoute[] = [
  defineGuestRoute({
    method: 'get',
    path: '/page',
    modules: ['orders', 'calls'],
    input: emptySchema,
    handle: getGuestPage,
  }),
  defineGuestRoute({ method: 'get', path: '/menu', modules: ['orders'], input: emptySchema, handle: getGuestMenu }),
];
