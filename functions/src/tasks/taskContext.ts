import type { BusinessCollections } from '../database/collections';
import type { Caller } from '../pipeline/authorization';
import type { Backend, CommandContext } from '../pipeline/context';
import type { TaskService } from './TaskService';

export interface CallerContext extends Backend, Caller {
  collections: BusinessCollections;
}

/** It has no transaction, because Firestore repeats a contended one and would repeat the service's calls with it. */
export interface TaskContext extends CallerContext {
  commandId: string;
  taskService: TaskService;
}

/** `execute` must not call the task service. */
export function runTaskTransaction<Result>(
  { firestore, collections, business, employee, getNowMs }: CallerContext,
  execute: (context: CommandContext) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction((transaction) =>
    execute({ firestore, transaction, collections, business, employee, nowMs: getNowMs() }),
  );
}
