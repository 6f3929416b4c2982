import {
  CommandError,
  createTextPreview,
  MESSAGE_NOTIFICATION_TYPES,
  THREAD_PERMISSIONS,
  type CommandResult,
  type ParsedInput,
} from '@kezek/domain';
import { notifyEmployee } from '../common/notifications';
import { getOptionalDocument } from '../database/documents';
import { loadUploadedPhotos } from '../photos/attachPhotos';
import { assertPermission } from '../pipeline/authorization';
import type { CommandContext } from '../pipeline/context';
import { getThreadSubject } from './getThreadSubject';
import { appendMessage, getThreadRef } from './threads';

export async function sendMessage(
  context: CommandContext,
  { photoIds, ...input }: ParsedInput<'sendMessage'>,
): Promise<CommandResult<'sendMessage'>> {
  const { transaction, employee } = context;
  assertPermission(context, THREAD_PERMISSIONS[input.threadType]);
  const [thread, subject, photos] = await Promise.all([
    getOptionalDocument(transaction, getThreadRef(context, input)),
    getThreadSubject(context, input),
    loadUploadedPhotos(context, photoIds),
  ]);

  const client = thread ?? subject;
  if (!client) throw new CommandError('not_found', `Client "${input.threadId}" has not started a chat.`);

  if (subject?.assigneeId) {
    notifyEmployee(context, subject.assigneeId, {
      type: MESSAGE_NOTIFICATION_TYPES[input.threadType],
      refId: input.threadId,
      params: { title: subject.title, preview: createTextPreview(input.text), colleagueName: employee.name },
    });
  }
  return appendMessage(context, thread, client, { ...input, photos, authorId: employee.id, authorName: employee.name });
}
