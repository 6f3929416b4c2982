import type { Business, CommandName, CommandResult, Employee, ParsedInput } from '@kezek/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { BusinessCollections } from '../database/collections';

export interface Backend {
  firestore: Firestore;
  getNowMs: () => number;
}

/** One transaction on one business, for a command or an HTTP route. */
export interface BusinessContext {
  firestore: Firestore;
  transaction: Transaction;
  collections: BusinessCollections;
  business: Business;
  /** The actor; absent for a guest's or the platform's request. */
  employee?: Employee;
  nowMs: number;
}

export interface CommandContext extends BusinessContext {
  employee: Employee;
}

/** One handler for each command in `Contracts`. */
export type CommandHandlers<Contracts> = {
  [Name in keyof Contracts & CommandName]: (
    context: CommandContext,
    input: ParsedInput<Name>,
  ) => Promise<CommandResult<Name>>;
};
