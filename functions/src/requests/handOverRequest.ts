import type { ParsedInput } from '@kezek/domain';
import { loadHandover } from '../common/loadHandover';
import { notifyEmployee } from '../common/notifications';
import type { CommandContext } from '../pipeline/context';

export async function handOverRequest(context: CommandContext, input: ParsedInput<'handOverRequest'>): Promise<void> {
  const requestRef = context.collections.requests.doc(input.requestId);
  const [request, colleague] = await loadHandover(context, requestRef, input.colleagueId, 'requests.handle');

  context.transaction.update(requestRef, { assigneeId: colleague.id, assigneeName: colleague.name });
  notifyEmployee(context, colleague.id, {
    type: 'requests.handedOver',
    refId: request.id,
    params: { typeName: request.typeName, location: request.location, colleagueName: context.employee.name },
  });
}
