import type { Task, TaskMirror, TaskSummary, TaskSyncErrorCode } from '@kezek/domain';
import { notifyEmployee } from '../common/notifications';
import { getOptionalDocument } from '../database/documents';
import type { CommandContext } from '../pipeline/context';
import { buildTaskDocument, fetchTaskSummaries, findExternalTask, getTaskDocumentId } from './mirrorDocuments';
import { runTaskTransaction, type CallerContext, type TaskContext } from './taskContext';

const EMPTY_MIRROR_STATE = { tasks: [], canCreateTasks: false, assignees: null, syncedAt: null, errorCode: null };

function hasTask(tasks: TaskSummary[], { externalId }: Pick<TaskSummary, 'externalId'>): boolean {
  return tasks.some((task) => task.externalId === externalId);
}

function isSyncedAfter(copy: { syncedAt: number | null } | undefined, instant: number): boolean {
  return (copy?.syncedAt ?? 0) > instant;
}

/** Changes the caller's mirror in a transaction. It stores `details`, and keeps no details of an unlisted task. */
export function updateMirror(
  callerContext: CallerContext,
  getChanges: (mirror: TaskMirror, context: CommandContext) => Partial<TaskMirror>,
  details?: Task,
): Promise<void> {
  return runTaskTransaction(callerContext, async (context) => {
    const { transaction, collections, employee } = context;
    const mirrorRef = collections.taskMirrors.doc(employee.id);
    const [storedMirror, storedDetails] = await Promise.all([
      getOptionalDocument(transaction, mirrorRef),
      details && getOptionalDocument(transaction, collections.tasks.doc(details.id)),
    ]);
    const mirror = storedMirror ?? { ...EMPTY_MIRROR_STATE, id: employee.id, employeeId: employee.id };
    const updatedMirror = { ...mirror, ...getChanges(mirror, context) };

    transaction.set(mirrorRef, updatedMirror);
    if (details && hasTask(updatedMirror.tasks, details) && !isSyncedAfter(storedDetails, details.syncedAt)) {
      transaction.set(collections.tasks.doc(details.id), details);
    }
    for (const { externalId } of mirror.tasks.filter((task) => !hasTask(updatedMirror.tasks, task))) {
      transaction.delete(collections.tasks.doc(getTaskDocumentId(employee.id, externalId)));
    }
  });
}

/**
 * An outage keeps the last copy. Losing access removes it, because the service no longer lets the employee read it.
 * Nothing changes if a sync that started after `startedAt` has already succeeded.
 */
export function saveSyncError(context: CallerContext, errorCode: TaskSyncErrorCode, startedAt: number): Promise<void> {
  return updateMirror(context, (mirror) => {
    if (isSyncedAfter(mirror, startedAt)) return {};
    return { ...(errorCode !== 'task_service_unavailable' && EMPTY_MIRROR_STATE), errorCode };
  });
}

/**
 * Copies the caller's task list from the service, and notifies them of each unfinished task that is new in it.
 * `activeTaskId` is the task that they are viewing or have just changed: its details are copied too, with no notification.
 */
export async function refreshMirror(context: TaskContext, activeTaskId: string | null): Promise<void> {
  const syncedAt = context.getNowMs();
  const [tasks, activeTask] = await Promise.all([
    fetchTaskSummaries(context),
    activeTaskId === null ? undefined : findExternalTask(context, activeTaskId),
  ]);
  const details =
    activeTask && hasTask(tasks, activeTask) ? await buildTaskDocument(context, activeTask, syncedAt) : undefined;

  function getChanges(mirror: TaskMirror, { employee, ...businessContext }: CommandContext): Partial<TaskMirror> {
    // A slow sync must not replace a later one's list, or a task would be removed and then announced again.
    if (isSyncedAfter(mirror, syncedAt)) return {};

    const newTasks = mirror.syncedAt === null ? [] : tasks.filter((task) => !hasTask(mirror.tasks, task));
    for (const { externalId, title, status } of newTasks) {
      if (status === 'finished' || externalId === activeTaskId) continue;
      notifyEmployee(businessContext, employee.id, { type: 'tasks.assigned', refId: externalId, params: { title } });
    }
    return { tasks, syncedAt, canCreateTasks: context.taskService.canCreateTasks, errorCode: null };
  }

  await updateMirror(context, getChanges, details);
}
