import {
  CommandError,
  commandContracts,
  commandRequestSchema,
  isTaskCommand,
  parseInput,
  type CommandContract,
} from '@kezek/domain';
import { getBusinessCollections } from '../database/collections';
import { assertPermission, loadCaller, parseSessionClaims } from './authorization';
import { commandHandlers } from './commandHandlers';
import type { Backend, CommandContext } from './context';
import { executeOnce } from './idempotency';

type CommandHandler = (context: CommandContext, input: unknown) => Promise<unknown>;

/** Authenticates, authorizes and parses a command, then runs its handler once, in one transaction. */
export async function runCommand({ firestore, getNowMs }: Backend, token: unknown, data: unknown): Promise<unknown> {
  const claims = parseSessionClaims(token);
  const { name, commandId, input: rawInput } = parseInput(commandRequestSchema, data);

  if (isTaskCommand(name)) {
    throw new CommandError('invalid_input', `Command "${name}" is served by executeTaskCommand.`);
  }

  const contract: CommandContract = commandContracts[name];
  const handler = commandHandlers[name] as CommandHandler;
  const collections = getBusinessCollections(firestore, claims.businessId);
  const recordRef = collections.idempotencyRecords.doc(`${claims.uid}_${commandId}`);

  return firestore.runTransaction(async (transaction) => {
    const [caller, recordSnapshot] = await Promise.all([loadCaller(firestore, claims), transaction.get(recordRef)]);
    assertPermission(caller, contract.permission);
    const input = parseInput(contract.input, rawInput);
    const context: CommandContext = { ...caller, firestore, transaction, collections, nowMs: getNowMs() };

    if (contract.skipsIdempotencyRecord) return handler(context, input);
    return executeOnce(context, recordSnapshot, { name, input }, () => handler(context, input));
  });
}
