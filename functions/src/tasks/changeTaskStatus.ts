import type { TaskStatus } from '@kezek/domain';
import type { TaskContext } from './taskContext';
import { refreshMirror } from './taskMirror';

export async function changeTaskStatus(
  context: TaskContext,
  taskId: string,
  status: Exclude<TaskStatus, 'open'>,
): Promise<void> {
  await context.taskService.changeStatus(taskId, status);
  await refreshMirror(context, taskId);
}
