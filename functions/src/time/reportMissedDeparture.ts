import { CommandError, type ParsedInput } from '@kezek/domain';
import { listStaffWithPermission, notifyStaff } from '../common/notifications';
import type { CommandContext } from '../pipeline/context';
import { getOpenArrival } from './timeQueries';
import { updateOnShiftUntil } from './updateOnShiftUntil';

/** Makes the caller's open arrival incomplete now, and asks the managers to add its departure. */
export async function reportMissedDeparture(
  context: CommandContext,
  input: ParsedInput<'reportMissedDeparture'>,
): Promise<void> {
  const { employee } = context;
  const [arrival, managers] = await Promise.all([
    getOpenArrival(context, employee.id),
    listStaffWithPermission(context, 'time.manage'),
  ]);

  if (arrival?.id !== input.markId) {
    throw new CommandError('no_open_arrival', `Mark ${input.markId} is not the open arrival of ${employee.id}.`);
  }

  // With incompleteAt=nowMs, a client whose clock is seconds behind would still show the arrival as open.
  const incompleteArrival = { ...arrival, incompleteAt: arrival.at };
  context.transaction.set(context.collections.timeMarks.doc(arrival.id), incompleteArrival);
  updateOnShiftUntil(context, incompleteArrival);
  notifyStaff(
    context,
    { candidates: managers.filter(({ id }) => id !== employee.id), assigneeId: null },
    {
      type: 'time.departureMissed',
      refId: arrival.id,
      params: { employeeId: employee.id, employeeName: employee.name, date: arrival.date, arrivedAt: arrival.at },
    },
  );
}
