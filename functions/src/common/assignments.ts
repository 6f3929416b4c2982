import {
  canActOnAssignment,
  canReceiveHandover,
  CommandError,
  type Permission,
  type StaffProfile,
} from '@kezek/domain';
import { getOptionalDocument } from '../database/documents';
import type { CommandContext } from '../pipeline/context';

interface StatusRecord<Status extends string> {
  id: string;
  status: Status;
}

export function assertStatus<Status extends string>(
  record: StatusRecord<Status>,
  expectedStatuses: NoInfer<Status>[],
): void {
  if (!expectedStatuses.includes(record.status)) {
    throw new CommandError(
      'status_changed',
      `Record ${record.id} has status "${record.status}", expected "${expectedStatuses.join('" or "')}".`,
    );
  }
}

/** Requires a record that nobody has taken and that still has `availableStatus`. */
export function assertAvailable<Status extends string>(
  record: StatusRecord<Status> & { assigneeId: string | null },
  availableStatus: NoInfer<Status>,
): void {
  if (record.assigneeId !== null) {
    throw new CommandError(
      'already_taken',
      `Record ${record.id} has assigneeId "${record.assigneeId}", expected null.`,
    );
  }
  assertStatus(record, [availableStatus]);
}

export function assertAssigneeOrManager(context: CommandContext, assigneeId: string | null): void {
  if (!canActOnAssignment(context, assigneeId)) {
    throw new CommandError(
      'not_assignee',
      `Employee ${context.employee.id} is neither the assignee (${assigneeId}) nor a manager.`,
    );
  }
}

/** Loads the colleague who receives a handover, and requires them to be on shift with `permission`. */
export async function getHandoverTarget(
  context: CommandContext,
  colleagueId: string,
  permission: Permission,
): Promise<StaffProfile> {
  const colleague = await getOptionalDocument(context.transaction, context.collections.staffProfiles.doc(colleagueId));

  if (!colleague || !canReceiveHandover(context, colleague, permission)) {
    throw new CommandError(
      'colleague_unavailable',
      `Employee ${colleagueId} is not on shift with the permission "${permission}".`,
    );
  }
  return colleague;
}
