import { z } from 'zod';
import { idSchema, type CommandContracts } from '../core';

const callReferenceSchema = z.object({ callId: idSchema });

export const callCommands = {
  takeCall: { permission: 'calls.answer', input: callReferenceSchema },
  returnCall: { permission: 'calls.answer', input: callReferenceSchema },
  finishCall: { permission: 'calls.answer', input: callReferenceSchema },
  handOverCall: { permission: 'calls.answer', input: callReferenceSchema.extend({ colleagueId: idSchema }) },
} satisfies CommandContracts;
