import { CommandError, getInsideSince, getPassVerdict, getTimeOfDay, type ParsedInput } from '@kezek/domain';
import { getRequiredDocument } from '../database/documents';
import type { CommandContext } from '../pipeline/context';

/** Bounds the document's size: beyond it, the oldest entry is dropped. */
const MAX_ENTRY_COUNT = 1000;

export async function recordPassEntry(context: CommandContext, input: ParsedInput<'recordPassEntry'>): Promise<void> {
  const passRef = context.collections.visitPasses.doc(input.passId);
  const pass = await getRequiredDocument(context.transaction, passRef);
  const insideSince = getInsideSince(pass);
  const verdict = getPassVerdict(pass, context.nowMs);

  if (verdict !== 'valid') {
    throw new CommandError(
      verdict === 'expired' ? 'visit_pass_expired' : 'visit_pass_invalid',
      `Pass ${pass.id} has the verdict "${verdict}", expected "valid".`,
    );
  }
  if (insideSince !== null) {
    throw new CommandError('visitor_inside', `Pass ${pass.id} has an entry at ${insideSince} with no exit.`, {
      time: getTimeOfDay(insideSince, context.business.timezone),
    });
  }

  const entries = [...pass.entries, { in: context.nowMs, out: null }].slice(-MAX_ENTRY_COUNT);
  context.transaction.update(passRef, { entries, isInside: true });
}
