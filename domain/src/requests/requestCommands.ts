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
import { photoIdsSchema } from '../photos';
import { MAX_EMAIL_LENGTH } from './requestFieldValues';
import { requestFieldKeySchema } from './requestType';

/** What staff and the platform send. The handler checks `fields` against the type, which also bounds their number. */
export const newRequestSchema = z.object({
  typeId: idSchema,
  description: createTextSchema(MAX_TEXT_LENGTH),
  location: createOptionalTextSchema(MAX_NAME_LENGTH),
  fields: z
    .record(requestFieldKeySchema, z.union([z.string().max(MAX_NOTE_LENGTH), z.number(), z.boolean(), z.null()]))
    .default({}),
  photoIds: photoIdsSchema.default([]),
  dueAt: instantSchema.nullable().default(null),
  contactName: createOptionalTextSchema(MAX_NAME_LENGTH),
  contactPhone: phoneInputSchema.trim().nullable().default(null),
  contactEmail: createOptionalTextSchema(MAX_EMAIL_LENGTH).pipe(z.email().nullable()),
});

const requestReferenceSchema = z.object({ requestId: idSchema });

export const requestCommands = {
  createRequest: { permission: 'requests.handle', input: newRequestSchema, result: requestReferenceSchema },
  takeRequest: { permission: 'requests.handle', input: requestReferenceSchema },
  handOverRequest: { permission: 'requests.handle', input: requestReferenceSchema.extend({ colleagueId: idSchema }) },
  finishRequest: {
    permission: 'requests.handle',
    input: requestReferenceSchema.extend({ resolution: createTextSchema(MAX_TEXT_LENGTH) }),
  },
} satisfies CommandContracts;
