import {
  CommandError,
  commandRequestSchema,
  isTaskCommand,
  isTaskSyncErrorCode,
  parseInput,
  taskCommands,
  type CommandResult,
  type ParsedInput,
  type TaskCommandName,
} from '@kezek/domain';
import { getBusinessCollections } from '../database/collections';
import { assertPermission, loadCaller, parseSessionClaims } from '../pipeline/authorization';
import type { Backend } from '../pipeline/context';
import { addTaskComment } from './addTaskComment';
import { assignTask } from './assignTask';
import { changeTaskStatus } from './changeTaskStatus';
import { createTask } from './createTask';
import { RedmineTaskService } from './redmine/RedmineTaskService';
import { syncTaskAssignees } from './syncTaskAssignees';
import type { TaskContext } from './taskContext';
import { refreshMirror, saveSyncError } from './taskMirror';
import { getTaskServiceConnectionRef } from './taskServiceConnection';

type TaskHandler<Input = unknown, Result = unknown> = (context: TaskContext, input: Input) => Promise<Result>;

const taskHandlers: { [Name in TaskCommandName]: TaskHandler<ParsedInput<Name>, CommandResult<Name>> } = {
  syncTasks: (context, { taskId }) => refreshMirror(context, taskId),
  startTask: (context, { taskId }) => changeTaskStatus(context, taskId, 'in_progress'),
  finishTask: (context, { taskId }) => changeTaskStatus(context, taskId, 'finished'),
  syncTaskAssignees,
  assignTask,
  addTaskComment,
  createTask,
};

/** Authenticates, authorizes and parses a task command, then runs it on the task service as the caller. */
export async function runTaskCommand(backend: Backend, token: unknown, data: unknown): Promise<unknown> {
  const { firestore } = backend;
  const claims = parseSessionClaims(token);
  const { name, commandId, input: rawInput } = parseInput(commandRequestSchema, data);

  if (!isTaskCommand(name)) throw new CommandError('invalid_input', `Command "${name}" is served by executeCommand.`);

  const [caller, connectionSnapshot] = await Promise.all([
    loadCaller(firestore, claims),
    getTaskServiceConnectionRef(firestore, claims.businessId).get(),
  ]);
  assertPermission(caller, taskCommands[name].permission);
  const input = parseInput(taskCommands[name].input, rawInput);
  const connection = connectionSnapshot.data();
  const context = { ...backend, ...caller, collections: getBusinessCollections(firestore, claims.businessId) };
  const startedAt = backend.getNowMs();

  try {
    if (!connection) {
      throw new CommandError('task_service_not_connected', `Business ${claims.businessId} has no task service.`);
    }
    const taskService = await RedmineTaskService.connect(connection, caller.employee.taskServiceUserId);
    return await (taskHandlers[name] as TaskHandler)({ ...context, commandId, taskService }, input);
  } catch (error) {
    if (error instanceof CommandError && isTaskSyncErrorCode(error.code))
      await saveSyncError(context, error.code, startedAt);
    throw error;
  }
}
