import type { ParsedInput } from '@kezek/domain';
import { getAssigneeLogin } from './getAssigneeLogin';
import type { TaskContext } from './taskContext';
import { refreshMirror } from './taskMirror';

export async function assignTask(context: TaskContext, input: ParsedInput<'assignTask'>): Promise<void> {
  await context.taskService.assignTask(input.taskId, await getAssigneeLogin(context, input.assigneeId));
  await refreshMirror(context, input.taskId);
}
