import { createTextSchema } from '@kezek/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getPrivateCollection } from '../database/collections';

/** How a business's Redmine is reached. The status defaults match Redmine's default configuration. */
export const taskServiceConnectionSchema = z.object({
  baseUrl: z.url({ protocol: /^https?$/ }).max(500),
  /** An administrator's key: Redmine lets no other key act as another user. */
  apiKey: z
    .string()
    .trim()
    .regex(/^[\w-]{1,200}$/),
  /** The identifier in the project's URL. */
  projectId: z
    .string()
    .trim()
    .regex(/^[a-z0-9_-]{1,100}$/),
  inProgressStatusId: z.int().positive().default(2),
  finishedStatusId: z.int().positive().default(3),
  /** The issue custom field that holds a task's place. */
  placeFieldName: createTextSchema(30).default('Place'),
});

export type TaskServiceConnection = z.output<typeof taskServiceConnectionSchema>;

/** A server-only document. Write what `taskServiceConnectionSchema` returns. */
export function getTaskServiceConnectionRef(
  firestore: Firestore,
  businessId: string,
): DocumentReference<TaskServiceConnection> {
  return getPrivateCollection<TaskServiceConnection>(firestore, businessId, 'secrets').doc('taskService');
}
