import {
  buildRequestDetails,
  CommandError,
  createRequestValuesSchema,
  createTextPreview,
  HOUR_MS,
  MINUTE_MS,
  parseInput,
  type ParsedInput,
} from '@kezek/domain';
import { z } from 'zod';
import { listStaffWithPermission, notifyStaff } from '../common/notifications';
import { parsePhoneNumber } from '../common/parsePhoneNumber';
import { getRequiredDocument } from '../database/documents';
import { attachPhotos, loadUploadedPhotos } from '../photos/attachPhotos';
import type { BusinessContext } from '../pipeline/context';

/** Allows for a delayed retry. An earlier `dueAt` is a wrong date, or seconds sent as milliseconds. */
const PAST_DUE_TOLERANCE_MS = HOUR_MS;

/** Serves both the staff's command and the platform's route. */
export async function createRequest(
  context: BusinessContext,
  input: ParsedInput<'createRequest'>,
): Promise<{ requestId: string }> {
  const { transaction, collections, business, nowMs } = context;
  const { description, location, contactName, contactEmail } = input;
  const [type, photos, candidates] = await Promise.all([
    getRequiredDocument(transaction, collections.requestTypes.doc(input.typeId)),
    loadUploadedPhotos(context, input.photoIds),
    listStaffWithPermission(context, 'requests.handle'),
  ]);

  if (type.isArchived) throw new CommandError('request_type_archived', `Request type "${type.id}" is archived.`);
  if (input.dueAt !== null && input.dueAt < nowMs - PAST_DUE_TOLERANCE_MS) {
    throw new CommandError('due_time_passed', `dueAt ${input.dueAt} is more than an hour before now (${nowMs}).`);
  }
  const { fields } = parseInput(z.object({ fields: createRequestValuesSchema(type.fields, business.country) }), input);
  const contactPhone = input.contactPhone ? parsePhoneNumber(input.contactPhone, business.country) : null;

  const requestRef = collections.requests.doc();
  transaction.create(requestRef, {
    id: requestRef.id,
    typeId: type.id,
    typeName: type.name,
    description,
    location,
    details: buildRequestDetails(type.fields, fields),
    photoIds: photos.map(({ id }) => id),
    contactName,
    contactPhone,
    contactEmail,
    status: 'new',
    assigneeId: null,
    assigneeName: null,
    resolution: null,
    createdAt: nowMs,
    dueAt: input.dueAt ?? (type.dueMinutes === null ? null : nowMs + type.dueMinutes * MINUTE_MS),
    doneAt: null,
  });
  attachPhotos(context, photos, { permission: 'requests.handle' });
  notifyStaff(
    context,
    { candidates, assigneeId: null },
    {
      type: 'requests.created',
      refId: requestRef.id,
      params: { typeName: type.name, location, preview: createTextPreview(description) },
    },
  );
  return { requestId: requestRef.id };
}
