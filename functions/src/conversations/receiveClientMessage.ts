import {
  CommandError,
  createOptionalTextSchema,
  createTextPreview,
  MAX_NAME_LENGTH,
  MESSAGE_NOTIFICATION_TYPES,
  newMessageSchema,
  phoneInputSchema,
  THREAD_PERMISSIONS,
} from '@kezek/domain';
import type { z } from 'zod';
import { listStaffWithPermission, notifyStaff } from '../common/notifications';
import { parsePhoneNumber } from '../common/parsePhoneNumber';
import { getOptionalDocument } from '../database/documents';
import { loadUploadedPhotos } from '../photos/attachPhotos';
import type { BusinessContext } from '../pipeline/context';
import { assertThreadTypeEnabled } from './assertThreadTypeEnabled';
import { getThreadSubject } from './getThreadSubject';
import { appendMessage, getThreadRef } from './threads';

export const clientMessageSchema = newMessageSchema.safeExtend({
  clientName: createOptionalTextSchema(MAX_NAME_LENGTH),
  clientPhone: phoneInputSchema.trim().nullable().default(null),
});

export async function receiveClientMessage(
  context: BusinessContext,
  input: z.output<typeof clientMessageSchema>,
): Promise<{ sequenceNumber: number }> {
  const { threadType, threadId, text } = input;
  assertThreadTypeEnabled(context.business, threadType);
  const [thread, subject, photos, candidates] = await Promise.all([
    getOptionalDocument(context.transaction, getThreadRef(context, input)),
    getThreadSubject(context, input),
    loadUploadedPhotos(context, input.photoIds),
    listStaffWithPermission(context, THREAD_PERMISSIONS[threadType]),
  ]);

  const postedPhone = input.clientPhone ? parsePhoneNumber(input.clientPhone, context.business.country) : null;
  const clientPhone = postedPhone ?? thread?.clientPhone ?? subject?.clientPhone ?? null;
  const clientName = input.clientName ?? thread?.clientName ?? subject?.clientName ?? null;
  const title = subject?.title ?? clientName;
  if (!title) {
    throw new CommandError('invalid_input', 'The first message of a client chat needs "clientName".', {
      field: 'clientName',
    });
  }

  const { sequenceNumber } = appendMessage(
    context,
    thread,
    { clientName, clientPhone },
    { threadType, threadId, text, photos, localId: null, authorId: null, authorName: clientName },
  );
  notifyStaff(
    context,
    { candidates, assigneeId: subject?.assigneeId ?? null },
    {
      type: MESSAGE_NOTIFICATION_TYPES[threadType],
      refId: threadId,
      params: { title, preview: createTextPreview(text) },
    },
  );
  return { sequenceNumber };
}
