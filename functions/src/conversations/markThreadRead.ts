import { THREAD_PERMISSIONS, type ParsedInput } from '@kezek/domain';
import { getRequiredDocument } from '../database/documents';
import { assertPermission } from '../pipeline/authorization';
import type { CommandContext } from '../pipeline/context';
import { getThreadRef } from './threads';

/** Marks messages up to `sequenceNumber` only, so that one which arrives meanwhile stays unread. */
export async function markThreadRead(context: CommandContext, input: ParsedInput<'markThreadRead'>): Promise<void> {
  assertPermission(context, THREAD_PERMISSIONS[input.threadType]);
  const threadRef = getThreadRef(context, input);
  const { readCounts, messageCount } = await getRequiredDocument(context.transaction, threadRef);

  const employeeId = context.employee.id;
  const readCount = Math.max(readCounts[employeeId] ?? 0, Math.min(input.sequenceNumber, messageCount));

  context.transaction.update(threadRef, { readCounts: { ...readCounts, [employeeId]: readCount } });
}
