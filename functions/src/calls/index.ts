import type { callCommands } from '@kezek/domain';
import { z } from 'zod';
import { defineGuestRoute, type GuestRoute } from '../http/routes';
import type { CommandHandlers } from '../pipeline/context';
import { createGuestCall } from './createGuestCall';
import { finishCall } from './finishCall';
import { handOverCall } from './handOverCall';
import { returnCall } from './returnCall';
import { takeCall } from './takeCall';

export const callHandlers: CommandHandlers<typeof callCommands> = { takeCall, returnCall, finishCall, handOverCall };

export const callGuestRoutes: GuestRoute[] = [
  defineGuestRoute({
    method: 'post',
    path: '/calls',
    modules: ['calls'],
    input: z.object({}),
    handle: createGuestCall,
  }),
];
