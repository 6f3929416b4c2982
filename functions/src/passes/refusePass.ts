import type { ParsedInput } from '@kezek/domain';
import { assertStatus } from '../common/assignments';
import { getRequiredDocument } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';

/** Refuses a pending pass or revokes an approved one, for an employee or the platform. A refusal is final. */
export async function refusePass(context: BusinessContext, input: ParsedInput<'refusePass'>): Promise<void> {
  const passRef = context.collections.visitPasses.doc(input.passId);
  const pass = await getRequiredDocument(context.transaction, passRef);

  assertStatus(pass, ['pending', 'approved']);

  context.transaction.update(passRef, {
    status: 'refused',
    refusalReason: input.reason,
    decidedByName: context.employee?.name ?? null,
  });
}
