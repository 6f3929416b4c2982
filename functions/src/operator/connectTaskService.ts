import { parseInput } from '@kezek/domain';
import { z } from 'zod';
import { getTaskServiceConnectionRef, taskServiceConnectionSchema } from '../tasks/taskServiceConnection';
import { businessOptionsSchema, defineOperatorCommand, requireSetting, runOnBusiness } from './operatorCommand';

const statusIdSchema = z.coerce.number().int().positive().optional();

export const connectTaskService = defineOperatorCommand({
  usage:
    '--business ID --url URL --project IDENTIFIER [--in-progress-status ID] [--finished-status ID] [--place-field NAME]',
  options: businessOptionsSchema.extend({
    url: taskServiceConnectionSchema.shape.baseUrl,
    project: taskServiceConnectionSchema.shape.projectId,
    'in-progress-status': statusIdSchema,
    'finished-status': statusIdSchema,
    'place-field': z.string().optional(),
  }),

  run(firestore, options) {
    const connection = parseInput(taskServiceConnectionSchema, {
      baseUrl: options.url,
      // An option would put the key in the process list and in npm's log.
      apiKey: requireSetting('TASK_SERVICE_API_KEY', process.env.TASK_SERVICE_API_KEY),
      projectId: options.project,
      inProgressStatusId: options['in-progress-status'],
      finishedStatusId: options['finished-status'],
      placeFieldName: options['place-field'],
    });

    return runOnBusiness(firestore, options.business, async ({ transaction, business }) => {
      transaction.set(getTaskServiceConnectionRef(firestore, business.id), connection);
      return `Task service of ${business.name}: project "${connection.projectId}" at ${connection.baseUrl}`;
    });
  },
});
