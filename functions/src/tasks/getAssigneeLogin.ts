import { CommandError } from '@kezek/domain';
import type { TaskContext } from './taskContext';

export async function getAssigneeLogin({ collections }: TaskContext, employeeId: string): Promise<string> {
  const employee = (await collections.employees.doc(employeeId).get()).data();

  if (!employee?.isActive || !employee.taskServiceUserId) {
    throw new CommandError(
      'task_assignee_unavailable',
      `Employee ${employeeId} is inactive or has no taskServiceUserId.`,
    );
  }
  return employee.taskServiceUserId;
}
