import { z } from 'zod';
import { idSchema, instantSchema, timeOfDaySchema, type CommandContracts } from '../core';

const unrecordedContract = {
  permission: 'business.administer',
  input: z.object({}),
  skipsIdempotencyRecord: true,
} as const;

/** A null `tableId` is the business's own code. */
const guestCodeReferenceSchema = z.object({ tableId: idSchema.nullable() });

export const settingsCommands = {
  updateBusinessSettings: {
    permission: 'business.administer',
    input: z.object({ dayStartTime: timeOfDaySchema, siteRemindersAllowed: z.boolean() }),
  },
  getApiKeyStatus: { ...unrecordedContract, result: z.object({ createdAt: instantSchema.nullable() }) },
  replaceApiKey: { ...unrecordedContract, result: z.object({ apiKey: z.string() }) },
  /** Returns the code of the business and of every active table, and issues those that are missing. */
  ensureGuestCodes: {
    ...unrecordedContract,
    result: z.array(guestCodeReferenceSchema.extend({ guestToken: z.string() })),
  },
  replaceGuestCode: { permission: 'business.administer', input: guestCodeReferenceSchema },
} satisfies CommandContracts;
