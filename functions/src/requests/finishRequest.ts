import type { ParsedInput } from '@kezek/domain';
import { assertAssigneeOrManager, assertStatus } from '../common/assignments';
import { getRequiredDocument } from '../database/documents';
import type { CommandContext } from '../pipeline/context';

export async function finishRequest(context: CommandContext, input: ParsedInput<'finishRequest'>): Promise<void> {
  const requestRef = context.collections.requests.doc(input.requestId);
  const request = await getRequiredDocument(context.transaction, requestRef);

  assertStatus(request, ['taken']);
  assertAssigneeOrManager(context, request.assigneeId);

  context.transaction.update(requestRef, { status: 'done', resolution: input.resolution, doneAt: context.nowMs });
}
