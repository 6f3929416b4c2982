import { z } from 'zod';
import { idSchema, MAX_TEXT_LENGTH, type CommandContracts } from '../core';
import { photoIdsSchema } from '../photos';
import { THREAD_PERMISSIONS, THREAD_TYPES } from './thread';

const MAX_SEQUENCE_NUMBER = 1_000_000_000;

export const threadReferenceSchema = z.object({ threadType: z.enum(THREAD_TYPES), threadId: idSchema });

export const sequenceNumberSchema = z.int().min(0).max(MAX_SEQUENCE_NUMBER);

/** What staff and the platform send: text, photos or both. */
export const newMessageSchema = threadReferenceSchema
  .extend({ text: z.string().trim().max(MAX_TEXT_LENGTH).default(''), photoIds: photoIdsSchema.default([]) })
  .refine(({ text, photoIds }) => text !== '' || photoIds.length > 0, {
    path: ['text'],
    message: 'A message needs "text" or "photoIds".',
  });

/** The handlers also require the permission of the thread's own type. */
const anyThreadPermission = [...new Set(Object.values(THREAD_PERMISSIONS))];

export const conversationCommands = {
  sendMessage: {
    permission: anyThreadPermission,
    input: newMessageSchema.safeExtend({ localId: idSchema }),
    result: z.object({ sequenceNumber: sequenceNumberSchema }),
  },
  markThreadRead: {
    permission: anyThreadPermission,
    input: threadReferenceSchema.extend({ sequenceNumber: sequenceNumberSchema }),
  },
} satisfies CommandContracts;
