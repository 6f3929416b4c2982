import { CommandError, type CommandResult, type ParsedInput } from '@kezek/domain';
import { getRequiredDocument } from '../../database/documents';
import type { CommandContext } from '../../pipeline/context';
import { assertPhoneAvailable } from './accountChecks';
import { replacePin } from './pins';

export async function reactivateEmployee(
  context: CommandContext,
  { employeeId }: ParsedInput<'reactivateEmployee'>,
): Promise<CommandResult<'reactivateEmployee'>> {
  const { transaction, collections } = context;
  const employee = await getRequiredDocument(transaction, collections.employees.doc(employeeId));

  if (employee.isActive) throw new CommandError('status_changed', `Employee ${employeeId} is already active.`);
  await assertPhoneAvailable(context, employee.phone);

  transaction.update(collections.employees.doc(employeeId), { isActive: true });
  transaction.update(collections.staffProfiles.doc(employeeId), { isActive: true });
  return { employeeId, pin: await replacePin(context, employee) };
}
