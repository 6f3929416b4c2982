import type { CommandResult, ParsedInput } from '@kezek/domain';
import type { CommandContext } from '../../pipeline/context';
import { getActiveEmployee } from './accountChecks';
import { replacePin } from './pins';

export async function resetEmployeePin(
  context: CommandContext,
  { employeeId }: ParsedInput<'resetEmployeePin'>,
): Promise<CommandResult<'resetEmployeePin'>> {
  const employee = await getActiveEmployee(context, employeeId);
  return { employeeId, pin: await replacePin(context, employee) };
}
