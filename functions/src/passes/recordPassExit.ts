import { CommandError, getInsideSince, type ParsedInput } from '@kezek/domain';
import { getRequiredDocument } from '../database/documents';
import type { CommandContext } from '../pipeline/context';

/** An exit is allowed whatever the verdict. */
export async function recordPassExit(context: CommandContext, input: ParsedInput<'recordPassExit'>): Promise<void> {
  const passRef = context.collections.visitPasses.doc(input.passId);
  const pass = await getRequiredDocument(context.transaction, passRef);
  const insideSince = getInsideSince(pass);

  if (insideSince === null) {
    throw new CommandError('visitor_not_inside', `Pass ${pass.id} has no entry without an exit.`);
  }

  const entries = [...pass.entries.slice(0, -1), { in: insideSince, out: context.nowMs }];
  context.transaction.update(passRef, { entries, isInside: false });
}
