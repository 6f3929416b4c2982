import { sortByName } from '@kezek/domain';
import { queryDocumentsUnlocked } from '../database/documents';
import type { TaskContext } from './taskContext';
import { updateMirror } from './taskMirror';

/** The list is kept in the mirror, so that a task can be drafted offline. */
export async function syncTaskAssignees(context: TaskContext): Promise<void> {
  const employees = await queryDocumentsUnlocked(context.collections.employees.where('isActive', '==', true));
  const logins = await context.taskService.filterAssignableLogins(
    employees.flatMap(({ taskServiceUserId }) => taskServiceUserId ?? []),
  );
  const assignees = employees
    .filter(({ taskServiceUserId }) => taskServiceUserId !== null && logins.includes(taskServiceUserId))
    .map(({ id, name }) => ({ id, name }));

  await updateMirror(context, () => ({ assignees: sortByName(assignees) }));
}
