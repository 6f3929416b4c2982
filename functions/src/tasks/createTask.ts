import type { CommandResult, ParsedInput } from '@kezek/domain';
import { getAssigneeLogin } from './getAssigneeLogin';
import { postOnce } from './postOnce';
import type { TaskContext } from './taskContext';
import { refreshMirror } from './taskMirror';
import { readUploadedPhotos } from './taskPhotos';

export async function createTask(
  context: TaskContext,
  input: ParsedInput<'createTask'>,
): Promise<CommandResult<'createTask'>> {
  const { assigneeId, photoIds, ...fields } = input;

  const taskId = await postOnce(context, {
    request: { name: 'createTask', input },
    findMatchIds: () => context.taskService.findOwnTaskIds(input.title),
    post: async () => {
      const [assigneeLogin, photos] = await Promise.all([
        getAssigneeLogin(context, assigneeId),
        readUploadedPhotos(context, photoIds),
      ]);
      return context.taskService.createTask({ ...fields, assigneeLogin, photos });
    },
  });
  await refreshMirror(context, taskId);
  return { taskId };
}
