import { CommandError, getPassVerdict, type ParsedInput } from '@kezek/domain';
import { assertStatus } from '../common/assignments';
import { getRequiredDocument } from '../database/documents';
import type { CommandContext } from '../pipeline/context';

export async function approvePass(context: CommandContext, input: ParsedInput<'approvePass'>): Promise<void> {
  const passRef = context.collections.visitPasses.doc(input.passId);
  const pass = await getRequiredDocument(context.transaction, passRef);

  assertStatus(pass, ['pending']);
  if (getPassVerdict(pass, context.nowMs) === 'expired') {
    throw new CommandError('visit_pass_expired', `Pass ${pass.id} has validTo ${pass.validTo}, which is in the past.`);
  }

  context.transaction.update(passRef, { status: 'approved', decidedByName: context.employee.name });
}
