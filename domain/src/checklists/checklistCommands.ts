import { z } from 'zod';
import { dateSchema, idSchema, positionSchema, type CommandContracts } from '../core';
import { checklistAnswersSchema } from './checklistAnswers';

export const checklistCommands = {
  sendChecklistRun: {
    permission: 'checklists.fill',
    input: z.object({
      checklistId: idSchema,
      /** The business date on which the draft was started. */
      date: dateSchema,
      answers: checklistAnswersSchema,
      /** Where Send was pressed; needed only for an on-site-only checklist. */
      position: positionSchema.nullable(),
    }),
  },
} satisfies CommandContracts;
