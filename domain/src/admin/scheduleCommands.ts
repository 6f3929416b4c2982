import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  MAX_NAME_LENGTH,
  timeOfDaySchema,
  type CommandContracts,
} from '../core';
import { savedRecordSchema, saveRecordContract } from './recordCommands';

const MAX_BREAK_MINUTES = 12 * 60;

const shiftDateSchema = dateSchema.refine((date) => date >= '2000' && date < '2100');
const shiftReferenceSchema = z.object({ employeeId: idSchema, date: shiftDateSchema });
const pointReferenceSchema = z.object({ pointId: idSchema });

export const scheduleCommands = {
  saveShift: {
    permission: 'business.administer',
    input: shiftReferenceSchema.extend({
      startTime: timeOfDaySchema,
      endTime: timeOfDaySchema,
      breakMinutes: z.int().min(0).max(MAX_BREAK_MINUTES),
    }),
  },
  deleteShift: { permission: 'business.administer', input: shiftReferenceSchema },
  /** `date` is any date in the week to fill. */
  copyPreviousWeekShifts: {
    permission: 'business.administer',
    input: z.object({ date: shiftDateSchema }),
    result: z.object({ copiedCount: z.int() }),
  },
  saveCheckPoint: {
    ...saveRecordContract,
    input: savedRecordSchema.extend({ name: createTextSchema(MAX_NAME_LENGTH), siteId: idSchema }),
  },
  deleteCheckPoint: { permission: 'business.administer', input: pointReferenceSchema },
  replaceCheckPointCode: { permission: 'business.administer', input: pointReferenceSchema },
  getCheckPointCodes: {
    permission: 'business.administer',
    input: z.object({}),
    result: z.array(pointReferenceSchema.extend({ qrSecret: z.string() })),
    skipsIdempotencyRecord: true,
  },
} satisfies CommandContracts;
