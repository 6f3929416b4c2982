import { passCommands, passReferenceSchema, platformPassSchema } from '@kezek/domain';
import { definePlatformRoute, type PlatformRoute } from '../http/routes';
import type { CommandHandlers } from '../pipeline/context';
import { approvePass } from './approvePass';
import { checkPass } from './checkPass';
import { createPlatformPass } from './createPlatformPass';
import { createWalkInPass } from './createWalkInPass';
import { getPassStatus } from './getPassStatus';
import { recordPassEntry } from './recordPassEntry';
import { recordPassExit } from './recordPassExit';
import { refusePass } from './refusePass';

export const passHandlers: CommandHandlers<typeof passCommands> = {
  checkPass,
  recordPassEntry,
  recordPassExit,
  approvePass,
  refusePass,
  createWalkInPass,
};

export const passRoutes: PlatformRoute[] = [
  definePlatformRoute({
    method: 'post',
    path: '/passes',
    modules: ['passes'],
    input: platformPassSchema,
    handle: createPlatformPass,
  }),
  definePlatformRoute({
    method: 'get',
    path: '/passes/:passId',
    modules: ['passes'],
    input: passReferenceSchema,
    handle: getPassStatus,
  }),
  definePlatformRoute({
    method: 'post',
    path: '/passes/:passId/revoke',
    modules: ['passes'],
    input: passCommands.refusePass.input,
    async handle(context, input) {
      await refusePass(context, input);
      return { passId: input.passId };
    },
  }),
];
