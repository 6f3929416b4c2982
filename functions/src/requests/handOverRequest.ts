import type { ParsedInput } from '@kezek/domain';
import { assertAssigneeOrManager, assertStatus, getHandoverTarget } from '../common/assignments';
import { notifyEmployee } from '../common/notifications';
import { getRequiredDocument } from '../database/documents';
import type { CommandContext } from '../pipeline/context';

export async function handOverRequest(context: CommandContext, input: ParsedInput<'handOverRequest'>): Promise<void> {
  const requestRef = context.collections.requests.doc(input.requestId);
  const [request, colleague] = await Promise.all([
    getRequiredDocument(context.transaction, requestRef),
    getHandoverTarget(context, input.colleagueId, 'requests.handle'),
  ]);

  assertStatus(request, ['taken']);
  assertAssigneeOrManager(context, request.assigneeId);

  context.transaction.update(requestRef, { assigneeId: colleague.id, assigneeName: colleague.name });
  notifyEmployee(context, colleague.id, {
    type: 'requests.handedOver',
    refId: request.id,
    params: { typeName: request.typeName, location: request.location, colleagueName: context.employee.name },
  });
}
