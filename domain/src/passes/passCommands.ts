import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TEXT_LENGTH,
  phoneInputSchema,
  type CommandContracts,
} from '../core';
import { PASS_VERDICTS } from './passVerdict';

const MAX_WALK_IN_HOURS = 24;

export const passReferenceSchema = z.object({ passId: idSchema });

const visitorSchema = z.object({
  visitorName: createTextSchema(MAX_NAME_LENGTH),
  visitorPhone: phoneInputSchema.trim().nullable().default(null),
  purpose: createOptionalTextSchema(MAX_NOTE_LENGTH),
  hostName: createOptionalTextSchema(MAX_NAME_LENGTH),
  photoId: idSchema.nullable().default(null),
});

export const walkInPassSchema = visitorSchema.extend({
  validHours: z.int().min(1).max(MAX_WALK_IN_HOURS),
});

export const platformPassSchema = visitorSchema
  .extend({
    validFrom: instantSchema,
    validTo: instantSchema,
    status: z.enum(['pending', 'approved']).default('pending'),
  })
  .refine(({ validFrom, validTo }) => validFrom < validTo, {
    path: ['validTo'],
    error: 'Expected an instant after validFrom.',
  });
export type PlatformPassInput = z.output<typeof platformPassSchema>;

export const passCommands = {
  checkPass: {
    permission: 'passes.check',
    input: z.object({ code: z.string().max(MAX_TEXT_LENGTH) }),
    result: z.object({ verdict: z.enum(PASS_VERDICTS) }),
    skipsIdempotencyRecord: true,
  },
  recordPassEntry: { permission: 'passes.check', input: passReferenceSchema },
  recordPassExit: { permission: 'passes.check', input: passReferenceSchema },
  approvePass: { permission: 'passes.check', input: passReferenceSchema },
  refusePass: {
    permission: 'passes.check',
    input: passReferenceSchema.extend({ reason: createTextSchema(MAX_NOTE_LENGTH) }),
  },
  createWalkInPass: { permission: 'passes.check', input: walkInPassSchema, result: passReferenceSchema },
} satisfies CommandContracts;

export type PassErrorCode = 'visit_pass_invalid' | 'visit_pass_expired' | 'visitor_inside' | 'visitor_not_inside';
