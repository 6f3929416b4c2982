import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NOTE_LENGTH,
  MAX_TEXT_LENGTH,
  positionSchema,
  type CommandContracts,
} from '../core';
import type { MarkSequenceError } from './markSequence';
import { TIME_MARK_KINDS, type TimeMarkKind } from './timeMark';

const kindSchema = z.enum(TIME_MARK_KINDS);
const markReceiptSchema = z.object({ markId: idSchema, kind: kindSchema, at: instantSchema });
export type MarkReceipt = z.infer<typeof markReceiptSchema>;

const markReasonSchema = createTextSchema(MAX_NOTE_LENGTH);

// The client states `kind`, so that a repeated scan is refused instead of becoming a departure.
export const timeCommands = {
  markTimeByLocation: {
    permission: 'time.mark',
    input: z.object({ kind: kindSchema, siteId: idSchema, position: positionSchema }),
    result: markReceiptSchema,
  },
  markTimeByCode: {
    permission: 'time.mark',
    input: z.object({ kind: kindSchema, code: createTextSchema(MAX_TEXT_LENGTH) }),
    result: markReceiptSchema,
  },
  reportMissedDeparture: { permission: 'time.mark', input: z.object({ markId: idSchema }) },
  addTimeMark: {
    permission: 'time.manage',
    input: z.object({ employeeId: idSchema, kind: kindSchema, at: instantSchema, reason: markReasonSchema }),
  },
  correctTimeMark: {
    permission: 'time.manage',
    input: z.object({ markId: idSchema, at: instantSchema, reason: markReasonSchema }),
  },
} satisfies CommandContracts;

export type TimeErrorCode =
  | MarkSequenceError
  | 'mark_unchanged'
  | 'arrival_already_marked'
  | 'no_open_arrival'
  | 'mark_position_unreliable'
  | 'mark_outside_site'
  | 'unknown_check_point';

interface MarkChangeParams {
  kind: TimeMarkKind;
  at: number;
  date: string;
  managerName: string;
}

export interface TimeNotificationParams {
  'time.markAdded': MarkChangeParams;
  'time.markCorrected': MarkChangeParams;
  'time.departureMissed': { employeeId: string; employeeName: string; date: string; arrivedAt: number };
}
