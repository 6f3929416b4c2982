import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  type CommandContracts,
} from '../core';
import { photoIdsSchema } from '../photos';
import { MAX_TASK_TITLE_LENGTH, TASK_PRIORITIES } from './task';

const taskReferenceSchema = z.object({ taskId: idSchema });
const contentShape = { text: z.string().trim().max(MAX_TEXT_LENGTH).default(''), photoIds: photoIdsSchema.default([]) };

const newTaskSchema = z.object({
  ...contentShape,
  title: createTextSchema(MAX_TASK_TITLE_LENGTH).transform((title) => title.replace(/\s+/g, ' ')),
  assigneeId: idSchema,
  dueDate: dateSchema.nullable().default(null),
  priority: z.enum(TASK_PRIORITIES).default('normal'),
  place: createOptionalTextSchema(MAX_NAME_LENGTH),
});

/** Reading, and setting a status or an assignee, have the same effect when repeated. */
const repeatableContract = { permission: 'tasks.work', skipsIdempotencyRecord: true } as const;

export const taskCommands = {
  /** Refreshes the caller's task list, and the details of `taskId` if given. */
  syncTasks: { ...repeatableContract, input: z.object({ taskId: idSchema.nullable().default(null) }) },
  syncTaskAssignees: { ...repeatableContract, input: z.object({}) },
  startTask: { ...repeatableContract, input: taskReferenceSchema },
  finishTask: { ...repeatableContract, input: taskReferenceSchema },
  assignTask: { ...repeatableContract, input: taskReferenceSchema.extend({ assigneeId: idSchema }) },
  addTaskComment: {
    permission: 'tasks.work',
    input: taskReferenceSchema.extend(contentShape).refine(({ text, photoIds }) => text !== '' || photoIds.length > 0, {
      path: ['text'],
      error: 'A comment needs text or a photo.',
    }),
  },
  createTask: { permission: 'tasks.work', input: newTaskSchema, result: taskReferenceSchema },
} satisfies CommandContracts;
