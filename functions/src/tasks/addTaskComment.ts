import type { ParsedInput } from '@kezek/domain';
import { postOnce } from './postOnce';
import type { TaskContext } from './taskContext';
import { refreshMirror } from './taskMirror';
import { readUploadedPhotos } from './taskPhotos';

export async function addTaskComment(context: TaskContext, input: ParsedInput<'addTaskComment'>): Promise<void> {
  const { taskService } = context;
  const { taskId, text, photoIds } = input;

  await postOnce(context, {
    request: { name: 'addTaskComment', input },
    findMatchIds: () => taskService.findOwnCommentIds(taskId, text),
    post: async (matchIds) =>
      taskService.addComment(taskId, { text, photos: await readUploadedPhotos(context, photoIds) }, matchIds),
  });
  await refreshMirror(context, taskId);
}
