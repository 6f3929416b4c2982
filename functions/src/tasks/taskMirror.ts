import type { TaskMirror, TaskSummary, TaskSyncErrorCode } from '@kezek/domain';
import { notifyEmployee } from '../common/notifications';
import { getOptionalDocument } from '../database/documents';
import type { CommandContext } from '../pipeline/context';
import { fetchTask, fetchTaskSummaries, getTaskDocumentId } from './mirrorDocuments';
import { runTaskTransaction, type CallerContext, type TaskContext } from './taskContext';

const EMPTY_MIRROR_STATE = { tasks: [], canCreateTasks: false, assignees: null, syncedAt: null, errorCode: null };

function subtractTasks(tasks: TaskSummary[], excludedTasks: TaskSummary[]): TaskSummary[] {
  const excludedIds = new Set(excludedTasks.map(({ externalId }) => externalId));
  return tasks.filter(({ externalId }) => !excludedIds.has(externalId));
}

/** Changes the caller's mirror in a transaction, and deletes the details of each task that leaves it. */
export function updateMirror(
  callerContext: CallerContext,
  getChanges: (mirror: TaskMirror, context: CommandContext) => Partial<TaskMirror>,
): Promise<void> {
  return runTaskTransaction(callerContext, async (context) => {
    const { transaction, collections, employee } = context;
    const mirrorRef = collections.taskMirrors.doc(employee.id);
    const storedMirror = await getOptionalDocument(transaction, mirrorRef);
    const mirror = storedMirror ?? { ...EMPTY_MIRROR_STATE, id: employee.id, employeeId: employee.id };
    const updatedMirror = { ...mirror, ...getChanges(mirror, context) };

    transaction.set(mirrorRef, updatedMirror);
    for (const { externalId } of subtractTasks(mirror.tasks, updatedMirror.tasks)) {
      transaction.delete(collections.tasks.doc(getTaskDocumentId(employee.id, externalId)));
    }
  });
}

/** An outage keeps the last copy. Losing access removes it, because the service no longer lets the employee read it. */
export function saveSyncError(context: CallerContext, errorCode: TaskSyncErrorCode): Promise<void> {
  return updateMirror(context, () => ({
    ...(errorCode !== 'task_service_unavailable' && EMPTY_MIRROR_STATE),
    errorCode,
  }));
}

async function refreshTask(context: TaskContext, taskId: string): Promise<void> {
  const task = await fetchTask(context, taskId);
  const taskRef = context.collections.tasks.doc(task.id);

  await runTaskTransaction(context, async ({ transaction }) => {
    const storedTask = await getOptionalDocument(transaction, taskRef);
    if (!storedTask || storedTask.syncedAt <= task.syncedAt) transaction.set(taskRef, task);
  });
}

/**
 * Copies the caller's task list from the service, and notifies them of each task that is new in it.
 * `activeTaskId` is the task that they are viewing or have just changed: its details are copied too, with no notification.
 */
export async function refreshMirror(context: TaskContext, activeTaskId: string | null): Promise<void> {
  const syncedAt = context.getNowMs();
  const tasks = await fetchTaskSummaries(context);
  const activeSummary = tasks.find(({ externalId }) => externalId === activeTaskId);

  if (activeSummary) await refreshTask(context, activeSummary.externalId);
  await updateMirror(context, (mirror, { employee, ...businessContext }) => {
    // A slow sync must not replace a later one's list, or a task would be removed and then announced again.
    if (mirror.syncedAt !== null && mirror.syncedAt > syncedAt) return {};

    const newTasks = mirror.syncedAt === null ? [] : subtractTasks(tasks, mirror.tasks);
    for (const { externalId, title } of newTasks.filter((task) => task !== activeSummary)) {
      notifyEmployee(businessContext, employee.id, { type: 'tasks.assigned', refId: externalId, params: { title } });
    }
    return { tasks, syncedAt, canCreateTasks: context.taskService.canCreateTasks, errorCode: null };
  });
}
