import { HOUR_MS, type ParsedInput } from '@kezek/domain';
import type { CommandContext } from '../pipeline/context';
import { createVisitPass } from './createVisitPass';

/** The visitor is at the entrance, so the pass is created approved, with its first entry. */
export async function createWalkInPass(
  context: CommandContext,
  { validHours, ...visitor }: ParsedInput<'createWalkInPass'>,
): Promise<{ passId: string }> {
  const { nowMs } = context;
  const pass = await createVisitPass(context, {
    ...visitor,
    status: 'approved',
    validFrom: nowMs,
    validTo: nowMs + validHours * HOUR_MS,
    entries: [{ in: nowMs, out: null }],
    isInside: true,
  });
  return { passId: pass.id };
}
