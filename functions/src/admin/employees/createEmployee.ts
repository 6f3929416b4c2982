import type { CommandResult, ParsedInput } from '@kezek/domain';
import { createAccount } from '../../auth/createAccount';
import { hashPin } from '../../auth/pinHash';
import { parsePhoneNumber } from '../../common/parsePhoneNumber';
import type { CommandContext } from '../../pipeline/context';
import { assertActiveRecords } from '../records/recordChecks';
import { generatePin } from './pins';

export async function createEmployee(
  context: CommandContext,
  input: ParsedInput<'createEmployee'>,
): Promise<CommandResult<'createEmployee'>> {
  const phone = parsePhoneNumber(input.phone, context.business.country);
  if (input.stationId) await assertActiveRecords(context, 'stations', [input.stationId]);

  const pin = generatePin();
  const employee = await createAccount(context, { ...input, phone }, await hashPin(pin));
  return { employeeId: employee.id, pin };
}
