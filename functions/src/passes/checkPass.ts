import { getPassVerdict, type CommandResult, type ParsedInput } from '@kezek/domain';
import type { CommandContext } from '../pipeline/context';
import { findPassByCode } from './findPassByCode';

export async function checkPass(
  context: CommandContext,
  input: ParsedInput<'checkPass'>,
): Promise<CommandResult<'checkPass'>> {
  const pass = await findPassByCode(context, input.code);
  return { verdict: getPassVerdict(pass, context.nowMs) };
}
