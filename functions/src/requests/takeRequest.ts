import type { ParsedInput } from '@kezek/domain';
import { assertAvailable } from '../common/assignments';
import { getRequiredDocument } from '../database/documents';
import type { CommandContext } from '../pipeline/context';

export async function takeRequest(context: CommandContext, input: ParsedInput<'takeRequest'>): Promise<void> {
  const { transaction, collections, employee } = context;
  const requestRef = collections.requests.doc(input.requestId);
  const request = await getRequiredDocument(transaction, requestRef);

  assertAvailable(request, 'new');

  transaction.update(requestRef, { status: 'taken', assigneeId: employee.id, assigneeName: employee.name });
}
